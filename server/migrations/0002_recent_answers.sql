ALTER TABLE "seen_questions" ADD COLUMN "recent_answers" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "seen_questions" ADD COLUMN "recent_choices" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
CREATE INDEX "marks_in_order" ON "records" USING btree ("learner_id","position") WHERE type = 'mark';--> statement-breakpoint
CREATE INDEX "results_without_tasks" ON "records" USING btree ("learner_id") WHERE type = 'mockResult' and body->'tasks' is null;--> statement-breakpoint
WITH answers AS (
	SELECT learner_id, position, id, position::text AS key, body AS answer FROM records WHERE type = 'attempt' AND body->>'counted' = 'true'
	UNION ALL
	SELECT learner_id, position, mock_id, mock_id::text, json_array_elements(body->'answers') FROM records WHERE type = 'mockResult'
), standing AS (
	SELECT DISTINCT ON (learner_id, id, question_id) learner_id, answer->>'questionId' AS question_id, key,
		jsonb_build_array((answer->>'at')::bigint, position - 1, answer->>'chosenId') AS value
	FROM answers ORDER BY learner_id, id, question_id, position DESC
), ranked AS (
	SELECT *, row_number() OVER (PARTITION BY learner_id, question_id ORDER BY value DESC) AS age FROM standing
)
UPDATE seen_questions SET recent_answers = recent.answers, recent_choices = recent.choices FROM (
	SELECT learner_id, question_id, jsonb_object_agg(key, value) AS answers, json_agg(value->>2 ORDER BY value) AS choices
	FROM ranked WHERE age <= 3 GROUP BY learner_id, question_id
) AS recent WHERE (seen_questions.learner_id, seen_questions.question_id) = (recent.learner_id, recent.question_id);
