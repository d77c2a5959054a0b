CREATE TABLE "past_marks" (
	"account_id" uuid NOT NULL,
	"slot" integer NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "past_marks_account_id_slot_pk" PRIMARY KEY("account_id","slot")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "mark" text DEFAULT '0.' || gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "past_marks" ADD CONSTRAINT "past_marks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;