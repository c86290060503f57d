CREATE TABLE "daily_stat" (
	"user_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"date" text NOT NULL,
	"articles_read" integer NOT NULL,
	"article_ids" json NOT NULL,
	"categories" json NOT NULL,
	"quiz_xp" integer,
	CONSTRAINT "daily_stat_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "epoch" (
	"id" integer PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "otp" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"sent_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL,
	"attempts" integer NOT NULL,
	"earlier" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recent" (
	"user_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"article_id" text NOT NULL,
	"stamp" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"snapshot_json" json,
	"read_at" bigint,
	"progress" double precision,
	"counted" boolean,
	CONSTRAINT "recent_user_id_article_id_pk" PRIMARY KEY("user_id","article_id")
);
--> statement-breakpoint
CREATE TABLE "refresh_token" (
	"user_id" text NOT NULL,
	"token_hash" text PRIMARY KEY NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revoked" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" bigint
);
--> statement-breakpoint
CREATE TABLE "saved" (
	"user_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"article_id" text NOT NULL,
	"stamp" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"snapshot_json" json,
	"saved_at" bigint,
	CONSTRAINT "saved_user_id_article_id_pk" PRIMARY KEY("user_id","article_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" bigint NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "daily_stat" ADD CONSTRAINT "daily_stat_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent" ADD CONSTRAINT "recent_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_token" ADD CONSTRAINT "refresh_token_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved" ADD CONSTRAINT "saved_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "daily_stat_revision" ON "daily_stat" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "daily_stat_with_ids" ON "daily_stat" USING btree ("date") WHERE cast(article_ids as text) <> '[]';--> statement-breakpoint
CREATE INDEX "recent_revision" ON "recent" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "recent_rank" ON "recent" USING btree ("user_id","stamp","article_id");--> statement-breakpoint
CREATE INDEX "refresh_token_user" ON "refresh_token" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_revision" ON "saved" USING btree ("user_id","revision");