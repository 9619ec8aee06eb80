UPDATE "shares" SET "revocation_cause" = 'gate_removed' FROM "gates"
WHERE "gates"."id" = "shares"."gate_id" AND "gates"."removed_at" = "shares"."revoked_at";--> statement-breakpoint
UPDATE "shares" SET "revocation_cause" = 'account_deleted' FROM "users"
WHERE "users"."id" = "shares"."recipient_id" AND "users"."deleted_at" = "shares"."revoked_at";
--> statement-breakpoint
UPDATE "controllers" SET "connected_claim_epoch" = "claim_epoch", "disconnected_at" = "last_seen_at"
WHERE "connection_seq" > 0;--> statement-breakpoint
UPDATE "gate_policies" SET "reconciled_seq" = "acknowledged_seq";--> statement-breakpoint
UPDATE "revocations" SET "kind" = 'sign_out'
WHERE "subject_id" NOT IN (SELECT "id" FROM "shares");--> statement-breakpoint
-- A policy that introduced no revocation changed a setting.
UPDATE "gates" SET "open_settings_seq" = greatest("guest_biometric_seq", (
	SELECT max("policy"."seq") FROM "policy_hashes" AS "policy"
	WHERE "policy"."gate_id" = "gates"."id" AND "policy"."seq" > 1 AND NOT EXISTS (
		SELECT FROM "revocations"
		WHERE "revocations"."gate_id" = "policy"."gate_id" AND "revocations"."seq" = "policy"."seq"
	)
));
--> statement-breakpoint
UPDATE "shares" SET "link_replaced_at" = "link_expires_at" - interval '168 hours'
WHERE "link_expires_at" > "created_at" + interval '168 hours';
