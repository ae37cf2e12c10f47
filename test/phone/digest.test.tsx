import { DAY } from '../../core/time/dates';
import { loadPhone } from './loadPhone';
import { course } from './smallCourse';

const phone = loadPhone('ios');
const { ui } = phone;
const { answerQuestion } = jest.requireActual('../../src/store/study');
const { learnerSession } = jest.requireActual('../../src/store/LearnerSession');

afterEach(() => ui.cleanupAsync());

/** It syncs at once, since a sync that came later would erase the digest in mid-test. */
const answerRight = count =>
  ui.act(async () => {
    for (const question of course.questions.slice(0, count))
      answerQuestion(question, { chosenId: question.correctId, source: 'practice' });
    await learnerSession().sync();
  });

async function install() {
  const installed = await phone.install({ time: '2027-03-01T12:00:00Z' });
  const { storage, userId } = installed;
  const key = `cache/v1/digest/${userId}`;
  return {
    ...installed,
    key,
    expectStoredXp: xp =>
      ui.waitFor(() => expect(JSON.parse(storage.values.get(key) ?? '{}').standing?.xp).toBe(xp)),
    /** Keeps the log and the course from being read until the function returned is called. */
    holdReading() {
      const { getMany } = storage;
      let release;
      const released = new Promise(resolve => (release = resolve));
      storage.getMany = keys => released.then(() => getMany(keys));
      return () => ui.act(async () => release());
    },
  };
}

test('Home shows the next day before the log is read, and other screens wait for it', async () => {
  const { device, launch, expectStoredXp, holdReading } = await install();
  await answerRight(10);
  await expectStoredXp(100);

  const release = holdReading();
  device.now += DAY;
  await launch();
  for (const text of ['100 XP', '1-day streak', '0 of 10 done'])
    expect(ui.screen.getByText(text)).toBeTruthy();
  await phone.openSettings();
  expect(ui.screen.queryByText('Sign out')).toBeNull();

  await release();
  await ui.screen.findByText('Sign out');
  expect(ui.screen.getByText('100 XP', { includeHiddenElements: true })).toBeTruthy();
});

test('study away from Home erases the digest, and leaving the app writes a true one', async () => {
  const { expectStoredXp } = await install();
  await expectStoredXp(0);
  await phone.openSettings();
  await answerRight(3);
  await expectStoredXp(undefined);
  await phone.background();
  await expectStoredXp(30);
});

test.each(['7', '{"standing":{}}', '{"stand'])(
  'a digest damaged to %s is ignored',
  async damage => {
    const { storage, key, launch, expectStoredXp } = await install();
    await answerRight(2);
    await expectStoredXp(20);
    storage.values.set(key, damage);
    await launch();
    expect(ui.screen.getByText('20 XP')).toBeTruthy();
  },
);

test('signing out leaves no digest', async () => {
  const { expectStoredXp } = await install();
  await expectStoredXp(0);
  await phone.signOut();
  await expectStoredXp(undefined);
});
