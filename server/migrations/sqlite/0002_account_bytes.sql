ALTER TABLE `users` ADD `byte_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE `users` SET `byte_count` = (
	SELECT coalesce(sum(octet_length(`snapshot_json`)), 0) FROM `saved` WHERE `user_id` = `users`.`id`
);
