import { compact, partition, sortBy, zip } from 'es-toolkit';
import type { GlossaryTerm, Question } from '../content/schema';
import { lastAnswerTo } from '../ledger/history';
import type { ItemRef } from '../wire/fields';
import { cardRef, questionRef } from './itemRefs';
import { termNamedBy, termOfOption } from './namedTerms';
import { practiceQuestions } from './practice';
import type { StudyDay } from './studyDay';

/** Once is a slip. */
const MIN_MIX_UPS = 2;
const RIGHT_ANSWERS_TO_SETTLE = 3;
const DRILL_ITEMS_A_TERM = 3;

export interface MixUpSide {
  term: GlossaryTerm;
  /** How often it was picked when the other was right. */
  picked: number;
}

export interface MixUp {
  id: string;
  sides: [MixUpSide, MixUpSide];
  count: number;
  lastAt: number;
  /** Whether right answers since then say that the learner now tells them apart. */
  settled: boolean;
}

/** Every answer in which both the choice and the key name a term. */
function termAnswers({ ledger, catalog }: StudyDay) {
  return catalog.questions.flatMap(question => {
    const answers = ledger.answers.get(question.id);
    const key = answers && termOfOption(question, question.correctId, catalog);
    if (!key) return [];
    return answers.flatMap(({ chosenId, correct, at }) => {
      const chosen = termOfOption(question, chosenId, catalog);
      return chosen ? { key, chosen, correct, at } : [];
    });
  });
}

/** The pairs of terms that this learner confuses: unsettled ones first, then the most frequent. */
export function mixUps(day: StudyDay): MixUp[] {
  const pairs = new Map<string, Omit<MixUp, 'settled'>>();
  const rightTimes = new Map<GlossaryTerm, number[]>();
  for (const { key, chosen, correct, at } of termAnswers(day)) {
    if (correct) rightTimes.set(key, [...(rightTimes.get(key) ?? []), at]);
    if (chosen === key) continue;
    const [first, second] = key.id < chosen.id ? [key, chosen] : [chosen, key];
    const id = `${first.id}/${second.id}`;
    const pair = pairs.get(id) ?? {
      id,
      sides: [
        { term: first, picked: 0 },
        { term: second, picked: 0 },
      ],
      count: 0,
      lastAt: 0,
    };
    pair.sides[chosen === first ? 0 : 1].picked++;
    pair.count++;
    pair.lastAt = Math.max(pair.lastAt, at);
    pairs.set(id, pair);
  }

  return [...pairs.values()]
    .filter(({ count }) => count >= MIN_MIX_UPS)
    .map(pair => {
      const rightSince = pair.sides
        .flatMap(({ term }) => rightTimes.get(term) ?? [])
        .filter(at => at > pair.lastAt);
      return { ...pair, settled: rightSince.length >= RIGHT_ANSWERS_TO_SETTLE };
    })
    .sort((a, b) => +a.settled - +b.settled || b.count - a.count || b.lastAt - a.lastAt);
}

/**
 * Items whose answer is one term, then the other, in turns. Questions that offer both come first.
 * Where the bank has too few, cards fill in, then questions that explain the term as a wrong option.
 */
export function mixUpDrill(day: StudyDay, first: GlossaryTerm, second: GlossaryTerm): ItemRef[] {
  const { ledger, catalog } = day;
  const keyOf = (question: Question) => termOfOption(question, question.correctId, catalog);
  const offering = (term: GlossaryTerm) => (question: Question) =>
    question.options.some(({ text }) => termNamedBy(text, catalog) === term);
  const questions = sortBy(practiceQuestions(day).filter(keyOf), [
    ({ id }) => lastAnswerTo(ledger, id)?.at ?? 0,
  ]);

  function itemsOn(term: GlossaryTerm, rival: GlossaryTerm): ItemRef[] {
    const [keyed, others] = partition(
      questions.filter(offering(term)),
      each => keyOf(each) === term,
    );
    return [
      ...partition(keyed, offering(rival)).flat().map(questionRef),
      ...catalog.flashcards.filter(({ back }) => termNamedBy(back, catalog) === term).map(cardRef),
      ...others.filter(each => keyOf(each) !== rival).map(questionRef),
    ].slice(0, DRILL_ITEMS_A_TERM);
  }

  return compact(zip(itemsOn(first, second), itemsOn(second, first)).flat());
}
