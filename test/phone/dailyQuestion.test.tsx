import { uniq } from 'es-toolkit';
import { dailyQuestion } from '../../core/study/dailyQuestion';
import { addDays, DAY, isoTime } from '../../core/time/dates';
import { catalog } from './smallCourse';
import { loadPhone } from './loadPhone';

const SEVEN_AM = '2027-03-01T12:00:00Z';
const EIGHT_AM = Date.parse('2027-03-01T13:00:00Z');
const ON = { time: SEVEN_AM, profile: { notifyHour: 8 } };

let phone;
const pendingTimes = () => phone.notifee.pending().map(({ at }) => isoTime(at));
const eventually = check => phone.ui.waitFor(check);
const expectNext = time => eventually(() => expect(pendingTimes()[0]).toBe(isoTime(time)));
const setToggle = async on => phone.ui.fireEventAsync(await phone.toggle(), 'valueChange', on);

afterEach(() => phone.ui.cleanupAsync());

describe.each(['ios', 'android'])('on %s', os => {
  beforeAll(() => void (phone = loadPhone(os)));

  test('Acceptance check 11: with the daily question on at 08:00, a single notification arrives then', async () => {
    const { notifee } = phone;
    const { userId } = await phone.install({
      time: SEVEN_AM,
      system: { notifications: 'unasked' },
    });
    await phone.openSettings();
    await setToggle(true);
    await phone.ui.screen.findByText('8:00 AM');
    await phone.foreground();
    await expectNext(EIGHT_AM);

    notifee.deliverUntil(EIGHT_AM - 1);
    expect(notifee.shown()).toEqual([]);
    notifee.deliverUntil(EIGHT_AM + DAY - 1);
    const { id } = dailyQuestion(catalog, userId, 'RBT', '2027-03-01');
    expect(notifee.shown()).toMatchObject([{ data: { date: '2027-03-01', questionId: id } }]);

    await setToggle(false);
    await eventually(() => expect(pendingTimes()).toEqual([]));
  });

  test('F5: 84 days before the exam, 30 to 49 reminders are pending, topped up on each open', async () => {
    const profile = { notifyHour: 8, examDate: '2027-05-24' };
    const { device, launch } = await phone.install({ time: SEVEN_AM, profile });
    for (const open of [phone.foreground, launch, phone.foreground]) {
      device.now += 25 * DAY;
      phone.notifee.deliverUntil(device.now);
      expect(pendingTimes().length).toBeLessThan(30);
      await open();
      await eventually(() => expect(pendingTimes().length).toBeGreaterThanOrEqual(30));
      const dates = pendingTimes().map(time => time.slice(0, 10));
      expect(dates.length).toBeLessThanOrEqual(49);
      expect(dates).toEqual(dates.map((_, days) => addDays(dates[0], days)));
    }
  });

  test('F7: 08:00 in New York is 13:00 UTC on 13 March 2027, then 12:00 UTC', async () => {
    await phone.install({ ...ON, time: '2027-03-13T06:00:00Z' });
    await expectNext('2027-03-13T13:00:00Z');
    expect(pendingTimes()[1]).toBe('2027-03-14T12:00:00.000Z');
  });

  test('a new hour, zone or track reschedules, and signing out cancels', async () => {
    const { device, changeOnWeb } = await phone.install(ON);
    await changeOnWeb({ notifyHour: 19 });
    await phone.foreground();
    await expectNext('2027-03-02T00:00:00Z');
    device.zone = 'America/Chicago';
    await phone.foreground();
    await expectNext('2027-03-02T01:00:00Z');

    await phone.openSettings();
    await phone.press('BCBA');
    const trackOf = ({ notification: { data } }) =>
      catalog.domainOfTask(catalog.question(data.questionId).taskId).track;
    await eventually(() => expect(uniq(phone.notifee.pending().map(trackOf))).toEqual(['BCBA']));

    await phone.signOut();
    await eventually(() => expect(pendingTimes()).toEqual([]));
  });

  test.each(['background', 'launching'])(
    'a tap while %s opens that question in the coach',
    async state => {
      const { device, launch } = await phone.install(ON);
      await phone.openSettings();
      await expectNext(EIGHT_AM);
      device.now = EIGHT_AM;
      phone.notifee.deliverUntil(EIGHT_AM);
      const [notification] = phone.notifee.shown();
      const { questionId } = notification.data;

      if (state === 'launching') await launch(notification);
      else await phone.ui.act(() => phone.notifee.tap(notification, state));
      const coach = { name: 'Coach', params: { questionId, reminderDate: '2027-03-01' } };
      await eventually(() => expect(phone.route()).toMatchObject(coach));
      await phone.ui.screen.findByText(catalog.question(questionId).stem);
    },
  );

  test('a denied permission reverts the toggle and links to system settings', async () => {
    await phone.install({
      time: SEVEN_AM,
      system: { notifications: 'unasked', answer: 'refused' },
    });
    await phone.openSettings();
    await setToggle(true);
    await phone.press('Open system settings');
    expect((await phone.toggle()).props[os === 'ios' ? 'value' : 'on']).toBe(false);
    expect(pendingTimes()).toEqual([]);
    const opened = {
      ios: jest.requireActual('react-native').Linking.openSettings,
      android: phone.notifee.native.openNotificationSettings,
    };
    expect(opened[os]).toHaveBeenCalledTimes(1);
  });

  test('an hour set on the web makes the phone ask once, and Settings can still allow it', async () => {
    const { launch } = await phone.install({ ...ON, system: { notifications: 'unasked' } });
    await phone.press('Not now');
    await launch();
    expect(phone.ui.screen.queryByText('Not now')).toBeNull();
    expect(phone.notifee.settings.notifications).toBe('unasked');
    await phone.openSettings();
    await phone.press('Allow notifications');
    await expectNext(EIGHT_AM);

    await phone.install({ ...ON, system: { notifications: 'unasked' } });
    await phone.press('Allow notifications');
    await expectNext(EIGHT_AM);
  });
});

test('F6: Android allows no exact alarms, so the reminder is inexact and Settings says it may be late', async () => {
  phone = loadPhone('android');
  await phone.install({ time: SEVEN_AM, system: { exactAlarms: false } });
  await phone.openSettings();
  await setToggle(true);
  await phone.ui.screen.findByText(/may arrive late/);
  const exactness = () => uniq(phone.notifee.pending().map(({ exact }) => exact));
  await eventually(() => expect(exactness()).toEqual([false]));

  phone.notifee.settings.exactAlarms = true;
  await phone.foreground();
  await eventually(() => expect(exactness()).toEqual([true]));
  expect(phone.ui.screen.queryByText(/may arrive late/)).toBeNull();
});
