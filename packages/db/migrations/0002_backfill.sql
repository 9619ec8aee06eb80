UPDATE "shares" SET "revocation_cause" = 'gate_removed' FROM "gates"
WHERE "gates"."id" = "shares"."gate_id" AND "gates"."removed_at" = "shares"."revoked_at";--> statement-breakpoint
UPDATE "shares" SET "revocation_cause" = 'account_deleted' FROM "users"
WHERE "users"."id" = "shares"."recipient_id" AND "users"."deleted_at" = "shares"."revoked_at";
