import type { LearnerParams, TabParams } from './routes';

const SECTIONS: Partial<Record<string, string>> = {
  DailyTen: 'Home',
  StarterResult: 'Home',
  Readiness: 'Progress',
  Lesson: 'Lessons',
  PracticePicker: 'Study',
  Practice: 'Study',
  Flashcards: 'Study',
  CardReview: 'Study',
  Sprint: 'Study',
  ReviewHub: 'Study',
  ReviewRun: 'Study',
  MixUps: 'Study',
  MixUpDrill: 'Study',
  MockRunner: 'MockHub',
  MockResult: 'MockHub',
  MockReview: 'MockHub',
  SyncStatus: 'Settings',
} satisfies Partial<Record<keyof LearnerParams, keyof (LearnerParams & TabParams)>>;

/** The tab or menu item that a screen belongs to. */
export const sectionOf = (screen = '') => SECTIONS[screen] ?? screen;
