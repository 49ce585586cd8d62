CREATE TYPE "public"."event_outcome" AS ENUM('moved', 'already_there', 'set_by_person', 'item_closed');--> statement-breakpoint
ALTER TABLE "links" ADD COLUMN "leased_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "links" ADD COLUMN "renewing_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "outcome" "event_outcome" DEFAULT 'moved' NOT NULL;--> statement-breakpoint
UPDATE "watches" SET "sweep" = ("sweep" - 'glancedAt') || jsonb_build_object('openPullsReadAt', "sweep" -> 'glancedAt') WHERE "sweep" ? 'glancedAt';
