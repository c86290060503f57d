CREATE TABLE "synced_row" (
	"user_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"rest_json" json,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"stamp" bigint,
	CONSTRAINT "synced_row_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "daily_stat" ADD COLUMN "rest_json" json;--> statement-breakpoint
ALTER TABLE "recent" ADD COLUMN "rest_json" json;--> statement-breakpoint
ALTER TABLE "saved" ADD COLUMN "rest_json" json;--> statement-breakpoint
ALTER TABLE "synced_row" ADD CONSTRAINT "synced_row_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "synced_row_revision" ON "synced_row" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "synced_row_rank" ON "synced_row" USING btree ("user_id","kind","stamp","id");