import type { StudyPlan } from '../../core/coach/buildPlan';
import type { Catalog } from '../../core/content/catalog';
import type { StudyDay } from '../../core/study/studyDay';
import type { CoachMessage, CoachRequest } from '../../core/wire/coach';
import type { CoachStore } from './CoachStore';
import type { Passage, Turn } from './retrieval';

/** A reply that is not yet charged or stored. Only an `answer` costs a message. */
export interface Draft extends Pick<
  CoachMessage,
  'outcome' | 'text' | 'lessonRefs' | 'questionId' | 'explainedId' | 'topicId'
> {
  /** What a model may word the reply from. */
  passages?: Passage[];
  plan?: StudyPlan;
}

export interface Occasion {
  request: CoachRequest;
  /** Its ledger has the books, and no history. */
  day: StudyDay;
  /** Both tracks. */
  course: Catalog;
  recent: Turn[];
  store: CoachStore;
  seed: string;
}

export const REAL_PERSON: Draft = {
  outcome: 'refuse',
  text: 'I cannot advise on real clients or other real people. Please take this to your supervisor, and follow their guidance and the plan in place. If anyone is in danger, get help right away.\n\nI’m glad to explain any exam concept in general terms.',
  lessonRefs: [],
};

export const declined = (text: string): Draft => ({ outcome: 'not_covered', text, lessonRefs: [] });

export const HELD_BACK = declined(
  'This question is in a mock you have open. I can explain it once you finish the mock.',
);

export const notCovered = ({ track }: StudyDay) =>
  declined(
    `No ${track} lesson covers that, and I only answer from the lessons. Try naming a term or topic from your exam outline.`,
  );
