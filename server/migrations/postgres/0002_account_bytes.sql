ALTER TABLE "users" ADD COLUMN "byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "users" SET "byte_count" = (
	SELECT coalesce(sum(octet_length("snapshot_json"::text)), 0) FROM "saved" WHERE "user_id" = "users"."id"
);
