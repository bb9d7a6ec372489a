CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email_digest" "bytea" NOT NULL,
	"master_key_version" integer NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"lock_version" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"premium_source" text,
	"premium_expires_at" timestamp with time zone,
	"trial_ends_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_digest_unique" UNIQUE("email_digest")
);
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "digest_key" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"master_key_version" integer NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	CONSTRAINT "digest_key_singleton" CHECK ("digest_key"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "monthly_usage" (
	"account_id" uuid NOT NULL,
	"month" text NOT NULL,
	"scans" integer DEFAULT 0 NOT NULL,
	"voice" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "monthly_usage_account_id_month_pk" PRIMARY KEY("account_id","month")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"revision" bigint NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	CONSTRAINT "records_account_id_id_type_pk" PRIMARY KEY("account_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "request_digests" (
	"account_id" uuid NOT NULL,
	"digest" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "request_digests_account_id_digest_pk" PRIMARY KEY("account_id","digest")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"token_digest" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_digest" "bytea" PRIMARY KEY NOT NULL,
	"code_digest" "bytea" NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "monthly_usage" ADD CONSTRAINT "monthly_usage_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_digests" ADD CONSTRAINT "request_digests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_limits_subject_index" ON "rate_limits" USING btree (split_part("key", ':', 2));--> statement-breakpoint
CREATE INDEX "records_revision_index" ON "records" USING btree ("account_id","revision");--> statement-breakpoint
-- Counting a request must not wait for the disk. A database crash only resets the counters.
ALTER TABLE "rate_limits" SET UNLOGGED;
