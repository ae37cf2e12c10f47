import type { Page } from '@playwright/test';
import type { Question } from '../../../core/content/schema';
import { optionOrder } from '../../../core/study/practice';
import type { MockKind } from '../../../core/wire/fields';
import type { StartedMock } from '../../../core/wire/mocks';
import type { TestLearner, TestServer } from '../../support/testServer';
import { button } from './find';
import { expect } from './fixtures';

export async function letPass(page: Page, server: TestServer, time: number) {
  server.clock.advance(time);
  await page.clock.fastForward(time);
}

export async function submit(page: Page) {
  await page.keyboard.press('s');
  await button(page, 'Submit').click();
}

/** Starts a mock through the API, or fetches the open one, and knows how to sit it by keyboard. */
export async function openMock(server: TestServer, learner: TestLearner, kind: MockKind) {
  const { id, questionIds }: StartedMock = (await learner.call('POST /mocks', { kind })).body;
  const catalog = await server.catalog();
  const questions = questionIds.map(each => catalog.question(each) as Question);

  const expectOn = (page: Page, number: number) =>
    expect(
      page.getByRole('heading', { name: `Question ${number} of ${questions.length}` }),
    ).toBeVisible();

  /** The key that chooses the right option, or a wrong one. */
  function keyFor(number: number, right: boolean) {
    const question = questions[number - 1];
    return 'abcd'[
      optionOrder(question, id).findIndex(option => (option.id === question.correctId) === right)
    ];
  }

  /** Answers each question from `from` to `to`, and presses Next after it. */
  async function answer(page: Page, from: number, to: number, isRight = (_number: number) => true) {
    await expectOn(page, from);
    for (let number = from; number <= to; number++) {
      await page.keyboard.press(keyFor(number, isRight(number)));
      await page.keyboard.press('n');
    }
  }

  return { id, url: `/exams/${id}`, questions, expectOn, keyFor, answer };
}

/** What the server's log holds of one type. */
export async function logged(learner: TestLearner, type: string) {
  const records = [];
  for (let cursor, hasMore = true; hasMore;) {
    const { body } = await learner.call('POST /sync', { cursor });
    records.push(...body.records);
    ({ cursor, hasMore } = body);
  }
  return records.filter(record => record.type === type);
}
