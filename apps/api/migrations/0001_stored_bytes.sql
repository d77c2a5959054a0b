ALTER TABLE "accounts" ADD COLUMN "stored_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "accounts" SET "stored_bytes" = (SELECT coalesce(sum(octet_length("json")), 0) FROM "records" WHERE "account_id" = "accounts"."id");
