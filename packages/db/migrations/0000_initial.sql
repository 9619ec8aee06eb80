CREATE TYPE "public"."event_method" AS ENUM('ble', 'internet', 'voice');--> statement-breakpoint
CREATE TYPE "public"."event_result" AS ENUM('opened', 'denied', 'timeout', 'error');--> statement-breakpoint
CREATE TYPE "public"."event_source" AS ENUM('phone', 'controller');--> statement-breakpoint
CREATE TYPE "public"."gate_type" AS ENUM('gate', 'garage', 'door');--> statement-breakpoint
CREATE TYPE "public"."share_role" AS ENUM('family', 'staff', 'guest');--> statement-breakpoint
CREATE TYPE "public"."share_status" AS ENUM('pending', 'active', 'revoked', 'expired');--> statement-breakpoint
CREATE SEQUENCE "public"."controller_connection_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"public_key" "bytea" NOT NULL,
	"name" text NOT NULL,
	"session_token_hash" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "devices_session_token_hash_unique" UNIQUE("session_token_hash"),
	CONSTRAINT "devices_public_key_length" CHECK (octet_length("devices"."public_key") = 32),
	CONSTRAINT "devices_name_length" CHECK (char_length("devices"."name") between 1 and 100),
	CONSTRAINT "devices_session_until_revoked" CHECK (("devices"."session_token_hash" is null) = ("devices"."revoked_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" "bytea" PRIMARY KEY NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"needs_display_name" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 1 and 40),
	CONSTRAINT "users_email_until_deleted" CHECK (("users"."email" is null) = ("users"."deleted_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "server_instances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "controllers" (
	"id" text PRIMARY KEY NOT NULL,
	"public_key" "bytea" NOT NULL,
	"encryption_public_key" "bytea" NOT NULL,
	"claimed_by" uuid,
	"claim_epoch" bigint,
	"firmware" text,
	"last_seen_at" timestamp (3) with time zone,
	"revocation_seq" integer DEFAULT 0 NOT NULL,
	"instance_id" uuid,
	"connection_seq" bigint DEFAULT 0 NOT NULL,
	"online" boolean GENERATED ALWAYS AS (instance_id is not null) STORED NOT NULL,
	CONSTRAINT "controllers_public_key_length" CHECK (octet_length("controllers"."public_key") = 32),
	CONSTRAINT "controllers_encryption_public_key_length" CHECK (octet_length("controllers"."encryption_public_key") = 32)
);
--> statement-breakpoint
CREATE TABLE "event_reports" (
	"gate_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"source" "event_source" NOT NULL,
	"result" "event_result" NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "event_reports_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"visible_from" bigint DEFAULT 0 NOT NULL,
	"visible_until" bigint,
	"paired_id" uuid,
	"share_id" uuid,
	"method" "event_method",
	"count" integer DEFAULT 1 NOT NULL,
	"user_verified" boolean DEFAULT false NOT NULL,
	"reason" text,
	CONSTRAINT "event_reports_pk" PRIMARY KEY("gate_id","user_id","id","source","result","count"),
	CONSTRAINT "event_reports_count_positive" CHECK ("event_reports"."count" > 0)
);
--> statement-breakpoint
CREATE TABLE "gates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"place_id" uuid,
	"controller_id" text NOT NULL,
	"name" text NOT NULL,
	"type" "gate_type" NOT NULL,
	"relay_ms" integer NOT NULL,
	"time_zone" text NOT NULL,
	"guest_biometric" boolean DEFAULT false NOT NULL,
	"guest_biometric_seq" integer DEFAULT 0 NOT NULL,
	"event_revision" bigint DEFAULT 0 NOT NULL,
	"events_collected_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "gates_name_length" CHECK (char_length("gates"."name") between 1 and 40),
	CONSTRAINT "gates_relay_ms_range" CHECK ("gates"."relay_ms" between 1000 and 30000),
	CONSTRAINT "gates_place_until_removed" CHECK (("gates"."place_id" is null) = ("gates"."removed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "pending_claims" (
	"owner_id" uuid NOT NULL,
	"controller_id" text NOT NULL,
	"gate_id" uuid NOT NULL,
	"place_id" uuid,
	"place_name" text NOT NULL,
	"name" text NOT NULL,
	"type" "gate_type" NOT NULL,
	"relay_ms" integer NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "pending_claims_owner_id_controller_id_pk" PRIMARY KEY("owner_id","controller_id"),
	CONSTRAINT "pending_claims_gate_id_unique" UNIQUE("gate_id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	CONSTRAINT "places_id_owner_unique" UNIQUE("id","owner_id"),
	CONSTRAINT "places_name_length" CHECK (char_length("places"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE TABLE "gate_policies" (
	"gate_id" uuid PRIMARY KEY NOT NULL,
	"seq" integer NOT NULL,
	"signed_policy" "bytea" NOT NULL,
	"acknowledged_seq" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "policy_hashes" (
	"gate_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"hash" "bytea" NOT NULL,
	CONSTRAINT "policy_hashes_gate_id_seq_pk" PRIMARY KEY("gate_id","seq")
);
--> statement-breakpoint
CREATE TABLE "revocations" (
	"gate_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"seq" integer,
	CONSTRAINT "revocations_gate_id_subject_id_pk" PRIMARY KEY("gate_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "restore_marker" (
	"origin" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"device_id" uuid NOT NULL,
	"gate_id" uuid NOT NULL,
	"share_id" uuid,
	"access_id" uuid GENERATED ALWAYS AS (coalesce(share_id, gate_id)) STORED NOT NULL,
	"seq" integer NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"not_after" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "grants_device_id_access_id_pk" PRIMARY KEY("device_id","access_id")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gate_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"recipient_id" uuid,
	"label" text NOT NULL,
	"role" "share_role" NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"status" "share_status" NOT NULL,
	"link_expires_at" timestamp (3) with time zone NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"weekdays" smallint,
	"day_start" smallint,
	"day_end" smallint,
	"last_used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "shares_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "shares_label_length" CHECK (char_length("shares"."label") between 1 and 40),
	CONSTRAINT "shares_weekdays_range" CHECK ("shares"."weekdays" between 1 and 127),
	CONSTRAINT "shares_day_start_range" CHECK ("shares"."day_start" between 0 and 1439),
	CONSTRAINT "shares_day_end_range" CHECK ("shares"."day_end" between 0 and 1440),
	CONSTRAINT "shares_dates_ordered" CHECK ("shares"."starts_at" < "shares"."ends_at"),
	CONSTRAINT "shares_not_with_creator" CHECK ("shares"."recipient_id" <> "shares"."created_by"),
	CONSTRAINT "shares_recipient_matches_status" CHECK (case "shares"."status" when 'pending' then "shares"."recipient_id" is null when 'active' then "shares"."recipient_id" is not null end),
	CONSTRAINT "shares_revoked_at_matches_status" CHECK (("shares"."status" = 'revoked') = ("shares"."revoked_at" is not null))
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "controllers" ADD CONSTRAINT "controllers_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reports" ADD CONSTRAINT "event_reports_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_controller_id_controllers_id_fk" FOREIGN KEY ("controller_id") REFERENCES "public"."controllers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_place_of_owner" FOREIGN KEY ("place_id","owner_id") REFERENCES "public"."places"("id","owner_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_claims" ADD CONSTRAINT "pending_claims_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_claims" ADD CONSTRAINT "pending_claims_controller_id_controllers_id_fk" FOREIGN KEY ("controller_id") REFERENCES "public"."controllers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_claims" ADD CONSTRAINT "pending_claims_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_policies" ADD CONSTRAINT "gate_policies_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policy_hashes" ADD CONSTRAINT "policy_hashes_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revocations" ADD CONSTRAINT "revocations_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "event_reports_time_index" ON "event_reports" USING btree ("gate_id","occurred_at","sequence");--> statement-breakpoint
CREATE INDEX "event_reports_user_time_index" ON "event_reports" USING btree ("gate_id","user_id","occurred_at","sequence") WHERE occurred_at > '-infinity';--> statement-breakpoint
CREATE INDEX "gates_owner_index" ON "gates" USING btree ("owner_id","place_id");--> statement-breakpoint
CREATE INDEX "gates_controller_index" ON "gates" USING btree ("controller_id");--> statement-breakpoint
CREATE UNIQUE INDEX "gates_one_per_controller" ON "gates" USING btree ("controller_id") WHERE "gates"."removed_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "places_name_unique" ON "places" USING btree ("owner_id",lower("name"));--> statement-breakpoint
CREATE INDEX "grants_gate_index" ON "grants" USING btree ("gate_id");--> statement-breakpoint
CREATE INDEX "grants_share_index" ON "grants" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "shares_gate_index" ON "shares" USING btree ("gate_id");--> statement-breakpoint
CREATE INDEX "shares_recipient_index" ON "shares" USING btree ("recipient_id","gate_id");