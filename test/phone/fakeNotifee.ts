/**
 * Notifee's native half, modeled on its Java and Objective-C. Its real JavaScript, validators
 * included, runs on top. Notifee reads the platform once, so call this before anything loads it:
 *
 *   jest.resetModules();
 *   const phone = fakeNotifee('android');
 *   const { notifeeReminders } = jest.requireActual('…/notifeeReminders');
 */
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const EVENT = { dismissed: 0, press: 1 };
const EXACT_ALARM_TYPES = [2, 3, 4];
const IOS_PENDING_LIMIT = 64;

const DEFAULTS = {
  notifications: 'allowed' as 'allowed' | 'refused' | 'unasked',
  /** What the learner answers when the system asks. */
  answer: 'allowed' as 'allowed' | 'refused',
  exactAlarms: true,
  channelBlocked: false,
};

export function fakeNotifee(os: 'ios' | 'android', overrides: Partial<typeof DEFAULTS> = {}) {
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  const settings = { ...DEFAULTS, ...overrides };
  const triggers = new Map();
  const tray = new Map();
  const channels = new Map();
  const headlessTasks = new Map();
  let initial = null;

  const isExact = trigger => os === 'ios' || EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
  const isChannelOpen = id => channels.has(id) && !settings.channelBlocked;
  const canShow = notification =>
    settings.notifications === 'allowed' &&
    (os === 'ios' || isChannelOpen(notification.android.channelId));

  async function getNotificationSettings() {
    // Android has no "not determined".
    const statuses = { allowed: 1, refused: 0, unasked: os === 'ios' ? -1 : 0 };
    return {
      authorizationStatus: statuses[settings.notifications],
      android: { alarm: Number(settings.exactAlarms) },
    };
  }

  const cancelTriggers = async ids => ids.forEach(id => triggers.delete(id));
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    openNotificationSettings: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    getNotificationSettings,
    requestPermission() {
      if (settings.notifications === 'unasked') settings.notifications = settings.answer;
      return getNotificationSettings();
    },
    createChannel: async channel => void channels.set(channel.id, channel),
    isChannelCreated: async id => channels.has(id),
    isChannelBlocked: async id => channels.has(id) && settings.channelBlocked,
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      // A forbidden exact alarm is stored and resolves, but is never set.
      const armed = os === 'ios' || settings.exactAlarms || !isExact(trigger);
      triggers.set(notification.id, {
        notification,
        at: trigger.timestamp,
        exact: isExact(trigger),
        armed,
      });
    }),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    [os === 'ios' ? 'cancelTriggerNotificationsWithIds' : 'cancelAllNotificationsWithIds']:
      cancelTriggers,
    cancelDisplayedNotifications: async () => tray.clear(),
    async getInitialNotification() {
      const taken = initial;
      initial = null;
      return taken;
    },
  };

  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, task) => headlessTasks.set(name, task));

  /** What the system will show, soonest first. */
  function pending() {
    const armed = [...triggers.values()].filter(({ armed }) => armed).sort((a, b) => a.at - b.at);
    return os === 'ios' ? armed.slice(0, IOS_PENDING_LIMIT) : armed;
  }

  async function send(type, notification, appState) {
    tray.delete(notification.id);
    const event = { type, detail: { notification } };
    if (os === 'android' && appState !== 'foreground')
      return headlessTasks.get(FOREGROUND_EVENT)()(event);
    DeviceEventEmitter.emit(appState === 'background' ? BACKGROUND_EVENT : FOREGROUND_EVENT, event);
  }

  return {
    /** The system's switches; change them at any time. */
    settings,
    native,
    channels,
    pending,
    shown: () => [...tray.values()],

    /** Fires the triggers that are due by this time. It does not move `Date.now()`. */
    deliverUntil(time: number) {
      for (const { notification } of pending().filter(({ at }) => at <= time)) {
        triggers.delete(notification.id);
        if (canShow(notification)) tray.set(notification.id, notification);
      }
    },

    /** `launching`: the tap started the app, whose entry file has just run. */
    async tap(notification, appState: 'foreground' | 'background' | 'launching') {
      if (os === 'android' && !notification.android.pressAction?.launchActivity) return;
      // Android keeps every tap as the initial notification.
      if (os === 'android' || appState === 'launching') initial = { notification };
      await send(EVENT.press, notification, appState);
    },

    dismiss: notification => send(EVENT.dismissed, notification, 'background'),
  };
}
