import { execFileSync } from 'node:child_process';
import {
  act,
  cleanupAsync,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { DAY } from '../../core/time/dates';
import { createMemoryBackend } from '../../dev/memoryBackend';
import { learnerNavigation } from '../../src/navigation/menu';
import { DETAIL_SCREENS, TAB_SCREENS } from '../../src/navigation/screens';
import { learnerSession } from '../../src/store/LearnerSession';
import { memoryStorage } from '../support/memoryStorage';

configure({ asyncUtilTimeout: 120_000 });
afterAll(cleanupAsync);

const EMAIL = 'learner@celerate.test';
const course = JSON.parse(
  execFileSync('npm', ['run', '-s', 'content:export'], { encoding: 'utf8', maxBuffer: Infinity }),
);
const now = Date.parse('2027-03-01T12:00:00Z');

let tapTime = 0;
const tap = element =>
  fireEventAsync.press(element, {
    timeStamp: (tapTime += 1000),
    nativeEvent: { timestamp: tapTime, pageX: 0, pageY: tapTime },
  });
const see = async text => (await screen.findAllByText(text)).at(-1);
const press = async text => tap(await see(text));
const chooseFirstOption = () => tap(screen.getByLabelText(/^A\. /));

test('with no browser API, a newcomer’s first day runs and every screen draws', async () => {
  expect(globalThis.document).toBeUndefined();
  const server = createMemoryBackend(course, () => now);
  const environment = {
    backend: server.connect(),
    storage: memoryStorage(),
    clock: { now: () => now, timezone: () => 'America/Chicago' },
    connection: { watch: () => () => undefined },
  };
  await renderAsync(<App environment={environment} />);

  await fireEventAsync.changeText(await screen.findByLabelText(/^Email/), EMAIL);
  await press('Send link');
  await see('Check your email');
  const url = `celerate://sign-in?token=${server.mailedToken(EMAIL)}`;
  await act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })),
  );
  await press('Continue');

  await press('BCBA');
  await press('Next');
  await press('Take the starter mock');
  await see('Question 1 of 25');
  const { mockId } = learnerNavigation.getCurrentRoute().params;
  for (let number = 1; number <= 25; number++) {
    await see(`Question ${number} of 25`);
    await chooseFirstOption();
    await press(number < 25 ? 'Next' : 'Finish');
  }
  await press('Submit');
  await see('Baseline estimate — based on 25 answers');
  await press(/ Home$/);

  await press('Start the Daily 10');
  for (let place = 1; place <= 10; place++) {
    await see(`${place} of 10`);
    const isCard = screen.queryByText('Show answer');
    await (isCard ? tap(isCard) : chooseFirstOption());
    await press(isCard ? 'Good' : /^(Next|Finish)$/);
  }
  await press('Back to Home');

  const { backend } = learnerSession();
  await backend.redeemReceipt(JSON.stringify({ id: mockId, period: 'monthly', until: now + DAY }));
  await act(() => learnerSession().sync());
  const { profile } = await backend.sync({});
  expect([profile.streak, profile.xp > 100]).toEqual([1, true]);
  await see(`${profile.xp} XP`);

  const [{ id: firstId }, { id: secondId }] = course.glossary;
  const params = { mockId, firstId, secondId, lessonId: 'bcba-d7-lesson', from: 'missed' };
  const destinations = [
    ...Object.keys(TAB_SCREENS).map(name => ({ name: 'Tabs', params: { screen: name } })),
    ...Object.keys(DETAIL_SCREENS).map(name => ({ name, params })),
  ];
  for (const route of destinations) {
    await act(async () => learnerNavigation.resetRoot({ routes: [route] }));
    await screen.findAllByRole('heading');
    expect([route, screen.queryAllByText('Something went wrong').length]).toEqual([route, 0]);
  }
}, 900_000);
