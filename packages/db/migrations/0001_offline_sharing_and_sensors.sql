ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
CREATE TYPE "public"."event_action" AS ENUM('stop', 'close', 'toggle');--> statement-breakpoint
CREATE TYPE "public"."motor_input" AS ENUM('open_only', 'toggle');--> statement-breakpoint
CREATE TYPE "public"."revocation_kind" AS ENUM('revocation', 'narrowing', 'sign_out');--> statement-breakpoint
CREATE TYPE "public"."revocation_cause" AS ENUM('revoked', 'left', 'account_deleted', 'gate_removed');--> statement-breakpoint
CREATE TABLE "deleted_account_sessions" (
	"session_token_hash" "bytea" PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_episodes" (
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_episodes_kind_subject_id_pk" PRIMARY KEY("kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "queued_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_uptime" (
	"id" integer PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settled_revocations" (
	"gate_id" uuid NOT NULL,
	"share_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "settled_revocations_gate_id_share_id_device_id_pk" PRIMARY KEY("gate_id","share_id","device_id")
);
--> statement-breakpoint
ALTER TABLE "shares" DROP CONSTRAINT "shares_token_hash_unique";--> statement-breakpoint
ALTER TABLE "event_reports" DROP CONSTRAINT "event_reports_count_positive";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ALTER COLUMN "attempt_count" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_hash_code_hash_pk" PRIMARY KEY("email_hash","code_hash");--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "mail_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wants_expiry_reminder" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "connected_claim_epoch" bigint;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "capabilities" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "faults" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "wifi" json;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "position" text;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "position_changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "position_connection_seq" bigint;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "status_reported_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "controllers" ADD COLUMN "disconnected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "event_reports" ADD COLUMN "logged_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "event_reports" ADD COLUMN "is_time_uncertain" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "event_reports" ADD COLUMN "server_deadline" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "event_reports" ADD COLUMN "action" "event_action";--> statement-breakpoint
ALTER TABLE "event_reports" ADD COLUMN "did_not_move" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "gates" ADD COLUMN "motor_input" "motor_input" DEFAULT 'open_only' NOT NULL;--> statement-breakpoint
ALTER TABLE "gates" ADD COLUMN "travel_time_ms" integer DEFAULT 20000 NOT NULL;--> statement-breakpoint
ALTER TABLE "gates" ADD COLUMN "left_open_alert_ms" integer;--> statement-breakpoint
ALTER TABLE "gates" ADD COLUMN "has_offline_alert" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "gates" ADD COLUMN "open_settings_seq" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_claims" ADD COLUMN "motor_input" "motor_input" DEFAULT 'open_only' NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_claims" ADD COLUMN "travel_time_ms" integer DEFAULT 20000 NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_claims" ADD COLUMN "share_cutoff_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "gate_policies" ADD COLUMN "reconciled_seq" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "gate_policies" ADD COLUMN "restored_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "revocations" ADD COLUMN "kind" "revocation_kind" DEFAULT 'revocation' NOT NULL;--> statement-breakpoint
ALTER TABLE "revocations" ADD COLUMN "is_voluntary" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "revocations" ADD COLUMN "min_grant_seq" integer;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "created_by_device_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "link_replaced_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "is_bluetooth_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "limits_changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "revocation_cause" "revocation_cause" DEFAULT 'revoked' NOT NULL;--> statement-breakpoint
ALTER TABLE "queued_mails" ADD CONSTRAINT "queued_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settled_revocations" ADD CONSTRAINT "settled_revocations_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "queued_mails_due_index" ON "queued_mails" USING btree ("next_attempt_at");--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_link_gate_unique" UNIQUE("token_hash","gate_id");--> statement-breakpoint
ALTER TABLE "event_reports" ADD CONSTRAINT "event_reports_count_not_negative" CHECK ("event_reports"."count" >= 0);--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_travel_time_ms_range" CHECK ("gates"."travel_time_ms" between 5000 and 60000);