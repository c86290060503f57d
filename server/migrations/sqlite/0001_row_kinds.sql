CREATE TABLE `synced_row` (
	`user_id` text NOT NULL,
	`revision` integer NOT NULL,
	`rest_json` text,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`stamp` integer,
	PRIMARY KEY(`user_id`, `kind`, `id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `synced_row_revision` ON `synced_row` (`user_id`,`revision`);--> statement-breakpoint
CREATE INDEX `synced_row_rank` ON `synced_row` (`user_id`,`kind`,`stamp`,`id`);--> statement-breakpoint
ALTER TABLE `daily_stat` ADD `rest_json` text;--> statement-breakpoint
ALTER TABLE `recent` ADD `rest_json` text;--> statement-breakpoint
ALTER TABLE `saved` ADD `rest_json` text;