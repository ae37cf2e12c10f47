import { CardRunner } from './CardRunner';
import { Deferred } from './Deferred';
import { QuestionRunner } from './QuestionRunner';
import { RunHeader, type RunHeading } from './RunHeader';
import type { CardStep, QuestionStep, Run } from './useRun';

interface RunPlayerProps {
  heading: RunHeading;
  run: Run;
  step: QuestionStep | CardStep;
  doneIds: readonly string[];
  total: number;
  questionsLeft?: number;
}

/** The item on screen, under a header that says how far the run has come. */
export function RunPlayer({ heading, run, step, doneIds, total, questionsLeft }: RunPlayerProps) {
  const done = doneIds.length;
  const place = Math.min(total, doneIds.includes(step.item.id) ? done : done + 1);
  const header = (
    <Deferred>
      <RunHeader
        {...heading}
        done={done}
        place={place}
        total={total}
        questionsLeft={step.type === 'question' ? questionsLeft : undefined}
      />
    </Deferred>
  );
  return step.type === 'question' ? (
    <QuestionRunner header={header} step={step} run={run} isLast={done >= total} />
  ) : (
    <CardRunner header={header} step={step} run={run} />
  );
}
