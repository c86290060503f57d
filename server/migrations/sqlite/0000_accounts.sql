CREATE TABLE `daily_stat` (
	`user_id` text NOT NULL,
	`revision` integer NOT NULL,
	`date` text NOT NULL,
	`articles_read` integer NOT NULL,
	`article_ids` text NOT NULL,
	`categories` text NOT NULL,
	`quiz_xp` integer,
	PRIMARY KEY(`user_id`, `date`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `daily_stat_revision` ON `daily_stat` (`user_id`,`revision`);--> statement-breakpoint
CREATE INDEX `daily_stat_with_ids` ON `daily_stat` (`date`) WHERE cast(article_ids as text) <> '[]';--> statement-breakpoint
CREATE TABLE `epoch` (
	`id` integer PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `otp` (
	`email` text PRIMARY KEY NOT NULL,
	`code_hash` text NOT NULL,
	`sent_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`attempts` integer NOT NULL,
	`earlier` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recent` (
	`user_id` text NOT NULL,
	`revision` integer NOT NULL,
	`article_id` text NOT NULL,
	`stamp` integer NOT NULL,
	`deleted` integer NOT NULL,
	`snapshot_json` text,
	`read_at` integer,
	`progress` real,
	`counted` integer,
	PRIMARY KEY(`user_id`, `article_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recent_revision` ON `recent` (`user_id`,`revision`);--> statement-breakpoint
CREATE INDEX `recent_rank` ON `recent` (`user_id`,`stamp`,`article_id`);--> statement-breakpoint
CREATE TABLE `refresh_token` (
	`user_id` text NOT NULL,
	`token_hash` text PRIMARY KEY NOT NULL,
	`generation` integer NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `refresh_token_user` ON `refresh_token` (`user_id`);--> statement-breakpoint
CREATE TABLE `revoked` (
	`hash` text PRIMARY KEY NOT NULL,
	`expires_at` integer
);
--> statement-breakpoint
CREATE TABLE `saved` (
	`user_id` text NOT NULL,
	`revision` integer NOT NULL,
	`article_id` text NOT NULL,
	`stamp` integer NOT NULL,
	`deleted` integer NOT NULL,
	`snapshot_json` text,
	`saved_at` integer,
	PRIMARY KEY(`user_id`, `article_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `saved_revision` ON `saved` (`user_id`,`revision`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`created_at` integer NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`row_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);