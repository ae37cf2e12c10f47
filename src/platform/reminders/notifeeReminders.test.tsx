import { fakeNotifee } from '../../../test/phone/fakeNotifee';

// Each test restarts the app's modules; these two hold no state and are slow to reload.
for (const name of ['es-toolkit', 'zod']) jest.setMock(name, jest.requireActual(name));

const HOUR = 3_600_000;
const NOW = Date.parse('2027-03-01T12:00:00Z');

function reminder(daysAhead, changes = {}) {
  const at = NOW + (24 * daysAhead + 1) * HOUR;
  const date = new Date(at).toISOString().slice(0, 10);
  return {
    date,
    at,
    questionId: `q${daysAhead}`,
    title: 'Today',
    body: 'Which is a mand?',
    ...changes,
  };
}
const days = count => Array.from({ length: count }, (_, day) => reminder(day));
const pendingTimes = phone => phone.pending().map(({ at }) => at);
const settle = () => new Promise(resolve => setImmediate(resolve));

function start(os, settings = {}) {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const phone = fakeNotifee(os, settings);
  jest.requireActual('../../i18n');
  return { phone, reminders: jest.requireActual('./notifeeReminders').notifeeReminders() };
}

describe.each(['ios', 'android'])('on %s', os => {
  async function startWithOneShown() {
    const { phone, reminders } = start(os);
    await reminders.replaceAll(days(3));
    phone.deliverUntil(NOW + HOUR);
    return { phone, reminders, notification: phone.shown()[0], opened: jest.fn() };
  }

  test.each([
    ['allowed', 'granted'],
    ['refused', 'denied'],
  ])('a prompt that is %s takes permission from unasked to %s', async (answer, result) => {
    const { reminders } = start(os, { notifications: 'unasked', answer });
    await reminders.replaceAll([]);
    expect(await reminders.permission()).toBe('unasked');
    expect(await reminders.requestPermission()).toBe(result);
    expect(await reminders.permission()).toBe(result);
  });

  test('a reminder shows once, at its time, however often it was set', async () => {
    const { phone, reminders } = start(os);
    await reminders.replaceAll(days(45));
    await reminders.replaceAll(days(45));
    expect(phone.pending()).toMatchObject(days(45).map(({ at }) => ({ at, exact: true })));
    phone.deliverUntil(NOW + HOUR - 1);
    expect(phone.shown()).toEqual([]);
    phone.deliverUntil(NOW + HOUR);
    expect(phone.shown()).toMatchObject([{ title: 'Today', body: 'Which is a mand?' }]);
  });

  test('a new list moves its dates, drops the others and skips a time that has passed', async () => {
    const { phone, reminders } = start(os);
    await reminders.replaceAll(days(3));
    await reminders.replaceAll([reminder(0, { at: NOW }), reminder(1, { at: NOW + 24 * HOUR })]);
    expect(pendingTimes(phone)).toEqual([NOW + 24 * HOUR]);
  });

  test('only an empty list clears what is already shown', async () => {
    const { phone, reminders } = await startWithOneShown();
    await reminders.replaceAll([reminder(1)]);
    expect(phone.shown()).toHaveLength(1);
    await reminders.replaceAll([]);
    expect([phone.shown(), phone.pending()]).toEqual([[], []]);
  });

  test('signing out during a top-up leaves nothing pending', async () => {
    const { phone, reminders } = start(os);
    await Promise.all([reminders.replaceAll(days(45)), reminders.replaceAll([])]);
    expect(phone.pending()).toEqual([]);
  });

  test('a failure reaches its caller and does not block the next call', async () => {
    const { phone, reminders } = start(os);
    phone.native.createTriggerNotification.mockRejectedValueOnce(new Error('Disk full'));
    await expect(reminders.replaceAll(days(3))).rejects.toThrow('Disk full');
    await reminders.replaceAll(days(1));
    expect(pendingTimes(phone)).toEqual([NOW + HOUR]);
  });

  test.each(['foreground', 'background', 'launching'])(
    'a tap while %s is reported once, whether or not the app listens yet',
    async appState => {
      for (const listening of [true, false]) {
        const { phone, reminders, notification, opened } = await startWithOneShown();
        if (listening) reminders.onOpen(opened);
        await phone.tap(notification, appState);
        reminders.onOpen(opened);
        await settle();
        expect(opened.mock.calls).toEqual([[{ date: '2027-03-01', questionId: 'q0' }]]);
      }
    },
  );

  test('a dismissal opens nothing, and a stopped listener hears nothing', async () => {
    const { phone, reminders, notification, opened } = await startWithOneShown();
    const stop = reminders.onOpen(opened);
    await phone.dismiss(notification);
    stop();
    await phone.tap(notification, 'foreground');
    expect(opened).not.toHaveBeenCalled();
  });

  test("a question's text is never read as markup", async () => {
    const { phone, reminders } = start(os);
    const body = 'IOA <80% & falling.\nWhy?';
    await reminders.replaceAll([reminder(0, { body })]);
    expect(phone.pending()[0].notification.body).toBe(
      { ios: body, android: 'IOA &lt;80% &amp; falling.<br>Why?' }[os],
    );
  });
});

test('F6: Android allows notifications but not exact alarms, so an inexact reminder is set', async () => {
  const { phone, reminders } = start('android', { notifications: 'unasked', exactAlarms: false });
  expect(await reminders.requestPermission()).toBe('inexact');
  await reminders.replaceAll(days(2));
  expect(phone.pending()).toMatchObject([{ exact: false }, { exact: false }]);
  phone.deliverUntil(NOW + HOUR);
  expect(phone.shown()).toHaveLength(1);

  await reminders.openSystemSettings();
  expect(phone.native.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  phone.settings.exactAlarms = true;
  await reminders.replaceAll([reminder(1)]);
  expect(phone.pending()).toMatchObject([{ exact: true }]);
});

test("blocking Android's channel is a denial, mended in the notification settings", async () => {
  const { phone, reminders } = start('android', { channelBlocked: true });
  expect(await reminders.requestPermission()).toBe('denied');
  expect([...phone.channels.values()]).toMatchObject([{ name: 'Daily question' }]);
  await reminders.openSystemSettings();
  expect(phone.native.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test("iOS links to the app's page in Settings", async () => {
  await start('ios').reminders.openSystemSettings();
  expect(jest.requireActual('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
});
