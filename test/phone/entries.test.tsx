import { fakeNotifee } from './fakeNotifee';

jest.mock('../../App', () => ({ App: () => null }));
jest.mock('react-native-keychain', () => ({}));

/** Runs an entry file and returns the environment that it hands to the app. */
function launch(entry) {
  fakeNotifee('ios');
  const register = jest.spyOn(jest.requireActual('react-native').AppRegistry, 'registerComponent');
  jest.requireActual(`../../${entry}`);
  const [, provideRoot] = register.mock.calls.find(([name]) => name === 'Celerate');
  return provideRoot()().props.environment;
}

beforeEach(() => jest.resetModules());

test("the release entry hands in the phone's adapters and no billing", () => {
  expect(Object.keys(launch('index.js')).sort().join(' ')).toBe(
    'appleSignIn backend clock connection reminders saveFile storage',
  );
});

test('the debug entry adds local billing', async () => {
  expect(await launch('dev/phone.js').billing.getPlans()).toHaveLength(2);
});

test('a build with no API_URL says what to set', () => {
  delete jest.requireMock('react-native-config').API_URL;
  expect(() => launch('index.js')).toThrow('Set API_URL');
});
