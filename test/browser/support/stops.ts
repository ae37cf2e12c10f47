import type { Locator, Page } from '@playwright/test';
import { SPRINT_TIME } from '../../../core/study/sprint';
import { button, heading, words } from './find';
import { expect } from './fixtures';
import { inspect } from './inspect';
import { pressEscape } from './layout';
import { strike } from './study';

export const press = (page: Page, name: string | RegExp) =>
  button(page, name).first().press('Enter');

export async function inspectDialog(page: Page, opener: string | RegExp, proof?: Locator) {
  const dialog = page.getByRole('dialog');
  await press(page, opener);
  await inspect(`The dialog behind ${opener}`, proof ?? dialog);
  await pressEscape(page);
  await expect(dialog).toBeHidden();
}

interface Stop {
  /** Shows only once the screen has its data. */
  proof: string | RegExp;
  /** The dialogs and states that open from the screen. */
  further?(page: Page): Promise<unknown>;
}

/** By route name, what a paid learner with some weeks of history sees in the exam's last week. */
export const PAID_STOPS: Record<string, Stop> = {
  Home: {
    proof: 'Start the Daily 10',
    async further(page) {
      await inspectDialog(page, /day streak/);
      await inspectDialog(page, 'Menu');
    },
  },
  Lessons: { proof: /% of the exam/ },
  Lesson: {
    proof: 'Practice this topic',
    further: page => inspectDialog(page, 'Report a problem'),
  },
  Glossary: {
    proof: /^[\d,]+ terms$/,
    async further(page) {
      await page.getByRole('main').getByRole('button').first().press('Enter');
      await inspect('A term', page.getByRole('dialog'));
    },
  },
  Study: { proof: 'Ways to study' },
  DailyTen: {
    proof: /^1 of 10/,
    async further(page) {
      for (let place = 1; place <= 10; place++) {
        await expect(words(page, `${place} of 10`)).toBeVisible();
        const isCard = await button(page, 'Show answer').isVisible();
        await strike(page, ...(isCard ? ['Space', '3'] : ['a', 'Enter']));
      }
      await inspect('The end of a run', heading(page, 'Daily 10 complete'));
    },
  },
  PracticePicker: { proof: 'By domain or topic' },
  Practice: {
    proof: 'A',
    async further(page) {
      await page.keyboard.press('a');
      await inspect('A revealed answer', words(page, 'Ask the coach'));
    },
  },
  Flashcards: { proof: 'Decks' },
  CardReview: {
    proof: 'Show answer',
    async further(page) {
      await press(page, 'Show answer');
      await inspect('The back of a card', button(page, /^Good/));
    },
  },
  Sprint: {
    proof: 'Start sprint',
    async further(page) {
      await press(page, 'Start sprint');
      await inspect('A running sprint', button(page, 'Skip'));
      await strike(page, 'ArrowRight', 'ArrowLeft');
      await page.evaluate(minute => {
        const now = performance.now.bind(performance);
        performance.now = () => now() + minute;
      }, SPRINT_TIME);
      await inspect(
        'A sprint’s result',
        page.getByRole('button', { name: /again/i, disabled: false }),
      );
    },
  },
  ReviewHub: { proof: 'Start the sweep' },
  ReviewRun: { proof: /^1 of \d+/ },
  MixUps: { proof: 'Drill these two' },
  MixUpDrill: { proof: /^1 of \d+/ },
  MockHub: { proof: 'Past results', further: page => inspectDialog(page, 'Start full mock') },
  MockRunner: {
    proof: 'Question 1 of 25',
    async further(page) {
      await inspectDialog(page, 'Questions');
      await page.keyboard.press('s');
      await inspect('Submitting a mock', heading(page, 'Submit your mock?'));
      await press(page, 'Keep going');
      await page.keyboard.press('k');
      await inspect('The calculator', button(page, 'Equals'));
    },
  },
  MockResult: { proof: 'By topic' },
  MockReview: { proof: /^Question \d+/ },
  StarterResult: { proof: 'Go to Home' },
  Coach: {
    proof: 'What shall we work on?',
    async further(page) {
      await press(page, 'Shaping vs chaining');
      await expect(page.getByLabel(/^Lesson: /).first()).toBeVisible();
      await press(page, 'Quiz me on this');
      await inspect('A conversation', page.getByRole('radio'));
    },
  },
  StudyPlan: {
    proof: 'Build my plan',
    async further(page) {
      await press(page, 'Build my plan');
      await inspect('A built plan', words(page, /steps done$/));
    },
  },
  Progress: {
    proof: 'The numbers',
    async further(page) {
      await page.getByRole('radio', { name: 'Mocks' }).press('Enter');
      await inspect('The mocks’ chart', heading(page, 'Mock history'));
      await page.getByRole('radio', { name: 'Fluency' }).press('Enter');
      await press(page, 'The numbers');
      await inspect('The celeration chart', words(page, 'Corrects'));
    },
  },
  Readiness: { proof: 'Pace' },
  MasteryMap: { proof: /^\d+ answers$/ },
  Settings: { proof: 'Your exam', further: page => inspectDialog(page, 'Delete account') },
  SyncStatus: { proof: 'Sync now' },
};
