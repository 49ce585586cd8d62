CREATE TYPE "public"."pull_event" AS ENUM('opened', 'ready_for_review', 'review_approved', 'merged', 'closed');--> statement-breakpoint
CREATE TABLE "authorizations" (
	"user_id" bigint PRIMARY KEY NOT NULL,
	"state_hash" text,
	"sealed_verifier" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "authorizations_stateHash_unique" UNIQUE("state_hash")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" bigint NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"sealed_receipt" text,
	"recheck_at" timestamp with time zone,
	"lapsed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"user_id" bigint NOT NULL,
	"project_id" text NOT NULL,
	"item_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	"has_open_pull" boolean NOT NULL,
	"due_at" timestamp with time zone,
	"writing" boolean DEFAULT false NOT NULL,
	"handled_event" "pull_event",
	"handled_at" timestamp with time zone,
	CONSTRAINT "items_user_id_project_id_item_id_pk" PRIMARY KEY("user_id","project_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"user_id" bigint PRIMARY KEY NOT NULL,
	"sealed_tokens" text NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"connected_at" timestamp with time zone NOT NULL,
	"next_turn_at" timestamp with time zone,
	"paused_until" timestamp with time zone,
	"allowance_full_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moves" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moves_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" bigint NOT NULL,
	"item_id" text NOT NULL,
	"item_title" text NOT NULL,
	"pull" text NOT NULL,
	"event" "pull_event" NOT NULL,
	"event_at" timestamp with time zone NOT NULL,
	"status_name" text NOT NULL,
	"applied_at" timestamp with time zone NOT NULL,
	CONSTRAINT "moves_userId_itemId_event_eventAt_unique" UNIQUE("user_id","item_id","event","event_at")
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"user_id" bigint NOT NULL,
	"project_id" text NOT NULL,
	"event" "pull_event" NOT NULL,
	"status_option_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rules_user_id_project_id_event_pk" PRIMARY KEY("user_id","project_id","event")
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"user_id" bigint NOT NULL,
	"project_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"status_option_ids" text[] NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"sweep" jsonb,
	"swept_at" timestamp with time zone,
	"problems" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "watches_user_id_project_id_pk" PRIMARY KEY("user_id","project_id")
);
--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_user_id_project_id_watches_user_id_project_id_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."watches"("user_id","project_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moves" ADD CONSTRAINT "moves_user_id_links_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."links"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_user_id_project_id_watches_user_id_project_id_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."watches"("user_id","project_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_user_id_links_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."links"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "items_user_id_due_at_index" ON "items" USING btree ("user_id","due_at") WHERE "items"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "links_next_turn_at_index" ON "links" USING btree ("next_turn_at");