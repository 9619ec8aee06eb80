CREATE TYPE "public"."revocation_cause" AS ENUM('revoked', 'left', 'account_deleted', 'gate_removed');--> statement-breakpoint
ALTER TABLE "shares" DROP CONSTRAINT "shares_token_hash_unique";--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "created_by_device_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "link_replaced_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "is_bluetooth_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "revocation_cause" "revocation_cause" DEFAULT 'revoked' NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_link_gate_unique" UNIQUE("token_hash","gate_id");