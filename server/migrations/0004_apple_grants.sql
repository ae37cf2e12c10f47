CREATE TABLE "apple_grants" (
	"refresh_token" text PRIMARY KEY NOT NULL,
	"client_id" text NOT NULL,
	"learner_id" uuid
);
--> statement-breakpoint
ALTER TABLE "apple_grants" ADD CONSTRAINT "apple_grants_learner_id_learners_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."learners"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_grants_by_learner" ON "apple_grants" USING btree ("learner_id");