import { compact } from 'es-toolkit';
import type { Catalog } from '../../core/content/catalog';
import { termKey } from '../../core/content/terms';
import { heldBackIds } from '../../core/mocks/mock';
import { Refusal } from '../../core/refusal';
import { HELD_BACK, notCovered, type Draft, type Occasion } from './drafts';
import { findGrounding, type Grounding } from './retrieval';
import { passagesOf } from './retrieval/courseText';

/** A question from the bank needs no search: it has its own notes and its own lesson. */
function groundQuestion(catalog: Catalog, questionId: string, chosenId?: string): Grounding {
  const question = catalog.question(questionId);
  const key = question?.options.find(({ id }) => id === question.correctId);
  if (!question || !key)
    throw new Refusal(400, 'unknown_question', 'That question is not in your track’s course.');
  if (chosenId && !question.options.some(({ id }) => id === chosenId))
    throw new Refusal(400, 'unknown_option', `That question has no option ${chosenId}.`);

  const wrong = question.options.filter(option => option !== key);
  const miss = wrong.find(({ id }) => id === chosenId);
  const notes = compact([
    miss && `**You chose:** ${miss.text}\n\n${miss.whyWrong}`,
    `**The answer:** ${key.text}\n\n${question.rationale}`,
  ]);
  const others = wrong
    .filter(option => option !== miss)
    .map(({ text, whyWrong }) => `A wrong option: ${text}\n${whyWrong}`);
  const whole = compact([question.vignette, question.stem, ...notes, ...others]).join('\n\n');

  const lesson = catalog.lessonOfTask(question.taskId);
  const passages = lesson ? passagesOf(lesson) : [];
  const background = passages[0] && `**From the lesson**\n\n${passages[0].text}`;
  return {
    lessonRefs: compact([lesson?.id]),
    passages: [
      { lessonId: lesson?.id ?? '', heading: 'The practice question', text: whole },
      ...passages,
    ],
    answer: compact([...notes, background]).join('\n\n'),
  };
}

/** By its id, or pasted. A stem that follows a story can be too common to tell a question by. */
function asksAboutOpenMock({ request: { text = '', questionId }, day }: Occasion): boolean {
  const words = termKey(text);
  return compact([...heldBackIds(day.ledger)].map(day.catalog.question)).some(
    ({ id, vignette, stem }) => id === questionId || words.includes(termKey(vignette || stem)),
  );
}

export function draftExplanation(occasion: Occasion): Draft {
  if (asksAboutOpenMock(occasion)) return HELD_BACK;
  const { request, day, recent, course } = occasion;
  const { text = '', questionId, chosenId } = request;
  const grounding = questionId
    ? groundQuestion(day.catalog, questionId, chosenId)
    : findGrounding(course, day.track, text, recent);
  if (!grounding) return notCovered(day);
  const { answer, lessonRefs, passages } = grounding;
  return { outcome: 'answer', text: answer, lessonRefs, passages, explainedId: questionId };
}
