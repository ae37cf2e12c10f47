CREATE TABLE "coach_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"learner_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coach_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid,
	"message" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"live" jsonb,
	"draft" jsonb,
	"retired" boolean NOT NULL,
	"edited" boolean NOT NULL,
	"version" integer NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_versions" (
	"item_id" text NOT NULL,
	"version" integer NOT NULL,
	"action" text NOT NULL,
	"item" jsonb NOT NULL,
	"from_files" boolean NOT NULL,
	"editor_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "content_versions_item_id_version_pk" PRIMARY KEY("item_id","version")
);
--> statement-breakpoint
CREATE TABLE "days" (
	"learner_id" uuid NOT NULL,
	"date" date NOT NULL,
	"tally" json NOT NULL,
	CONSTRAINT "days_learner_id_date_pk" PRIMARY KEY("learner_id","date")
);
--> statement-breakpoint
CREATE TABLE "learners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"apple_subject" text,
	"created_at" timestamp with time zone NOT NULL,
	"standing" json NOT NULL,
	"device_floors" json DEFAULT '{}'::json NOT NULL,
	"open_mock_ids" json DEFAULT '[]'::json NOT NULL,
	"log_length" integer DEFAULT 0 NOT NULL,
	"last_record_id" text DEFAULT '' NOT NULL,
	CONSTRAINT "learners_email_unique" UNIQUE("email"),
	CONSTRAINT "learners_apple_subject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "pending_regrades" (
	"learner_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	CONSTRAINT "pending_regrades_learner_id_question_id_pk" PRIMARY KEY("learner_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "plan_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"learner_id" uuid NOT NULL,
	"editor_id" uuid,
	"through" date,
	"note" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"learner_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"learner_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"mock_id" uuid,
	"body" json NOT NULL,
	CONSTRAINT "records_learner_id_position_pk" PRIMARY KEY("learner_id","position")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"learner_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"created_at" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seen_questions" (
	"learner_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"last_seen_ms" bigint NOT NULL,
	"first_choice" text,
	"first_answered_ms" bigint,
	CONSTRAINT "seen_questions_learner_id_question_id_pk" PRIMARY KEY("learner_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"email" text NOT NULL,
	"ip_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"spent" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spent_nonces" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"learner_id" uuid,
	"family" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"rotated_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_versions" ADD CONSTRAINT "content_versions_item_id_content_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_versions" ADD CONSTRAINT "content_versions_editor_id_learners_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."learners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "days" ADD CONSTRAINT "days_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_regrades" ADD CONSTRAINT "pending_regrades_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_changes" ADD CONSTRAINT "plan_changes_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_changes" ADD CONSTRAINT "plan_changes_editor_id_learners_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."learners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_questions" ADD CONSTRAINT "seen_questions_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "coach_messages_in_order" ON "coach_messages" USING btree ("learner_id","position");--> statement-breakpoint
CREATE INDEX "coach_messages_by_request" ON "coach_messages" USING btree ("learner_id","request_id");--> statement-breakpoint
CREATE INDEX "content_by_revision" ON "content_items" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "plan_changes_by_learner" ON "plan_changes" USING btree ("learner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_by_id" ON "records" USING btree ("learner_id","id");--> statement-breakpoint
CREATE INDEX "records_by_mock" ON "records" USING btree ("learner_id","mock_id") WHERE mock_id is not null;--> statement-breakpoint
CREATE INDEX "links_by_email" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "links_by_ip" ON "sign_in_links" USING btree ("ip_hash");--> statement-breakpoint
CREATE INDEX "tokens_by_learner" ON "tokens" USING btree ("learner_id");--> statement-breakpoint
CREATE INDEX "tokens_by_family" ON "tokens" USING btree ("family");