import { createMemoryBackend } from '../../dev/memoryBackend';
import { course } from './smallCourse';
import { memoryStorage } from '../support/memoryStorage';
import { fakeNotifee } from './fakeNotifee';

const EMAIL = 'learner@celerate.test';
const load = path => jest.requireActual(path);

/** The whole app with its real reminder adapter, over a fake of Notifee's native half. */
export function loadPhone(os) {
  jest.resetModules();
  const notifee = fakeNotifee(os);
  const factorySettings = { ...notifee.settings };
  const ui = load('@testing-library/react-native/pure');
  const { AppState } = load('react-native');
  const { createElement } = load('react');
  const { App } = load('../../App');
  const { learnerNavigation } = load('../../src/navigation/menu');
  const { notifeeReminders } = load('../../src/platform/reminders/notifeeReminders');
  ui.configure({ asyncUtilTimeout: 60_000 });

  const appStateListeners = new Set();
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };

  /** A new install, signed in to an RBT learner in New York. */
  async function install({ time, profile = {}, system = {}, adapters = {} }) {
    await ui.cleanupAsync();
    // Clears what the last install left in the system.
    await notifeeReminders().replaceAll([]);
    await notifee.native.getInitialNotification();
    notifee.channels.clear();
    Object.assign(notifee.settings, factorySettings, system);

    const device = { now: Date.parse(time), zone: 'America/New_York' };
    jest.spyOn(Date, 'now').mockImplementation(() => device.now);
    const clock = { now: () => device.now, timezone: () => device.zone };
    const server = createMemoryBackend(course, clock.now);
    const backend = server.connect();
    await backend.requestLink(EMAIL);
    const account = await backend.signIn({ by: 'link', token: server.mailedToken(EMAIL) });
    const storage = memoryStorage(new Map([['account', JSON.stringify(account)]]));
    const connection = { watch: () => () => {} };

    const changeOnWeb = changes =>
      backend
        .as(account.userId)
        .sync({ profile: { ...changes, updatedAt: new Date(device.now).toISOString() } });
    await changeOnWeb({ track: 'RBT', timezone: device.zone, ...profile });

    /** A cold start, by a tap on this notification if one is given. */
    async function launch(tapped) {
      await ui.cleanupAsync();
      const reminders = notifeeReminders();
      if (tapped) await notifee.tap(tapped, 'launching');
      const environment = { backend, storage, clock, connection, reminders, ...adapters };
      await ui.renderAsync(createElement(App, { environment }));
      if (!tapped) await ui.screen.findByText('Daily 10');
    }
    await launch();
    return { device, storage, userId: account.userId, launch, changeOnWeb };
  }

  const press = async text => ui.fireEventAsync.press((await ui.screen.findAllByText(text)).at(-1));
  const openSettings = () => ui.act(async () => learnerNavigation.navigate('Settings'));

  async function signOut() {
    await openSettings();
    await press('Sign out');
    await ui.screen.findByText('Sign out?');
    await press('Sign out');
    await ui.screen.findByText('Send link');
  }

  return {
    press,
    openSettings,
    signOut,
    ui,
    notifee,
    install,
    route: () => learnerNavigation.isReady() && learnerNavigation.getCurrentRoute(),
    foreground: () => ui.act(async () => appStateListeners.forEach(each => each('active'))),
    background: () => ui.act(async () => appStateListeners.forEach(each => each('background'))),
    toggle: () => ui.screen.findByLabelText('Daily question'),
  };
}
