import { NativeModules } from 'react-native';

const entries = new Map();
const save = jest.fn(async ({ service }, username, password) => {
  entries.set(service, { username, password });
  return { service };
});
NativeModules.RNKeychainManager = {
  setGenericPasswordForOptions: save,
  getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
};
const { keychainTokens } = jest.requireActual('./keychainTokens');

const tokens = { userId: 'ana', sessionToken: 'session', refreshToken: 'refresh' };

test('tokens are kept, on this device only, until they are cleared', async () => {
  expect(await keychainTokens.read()).toBeNull();
  await keychainTokens.write(tokens);
  expect(await keychainTokens.read()).toEqual(tokens);
  expect(save.mock.lastCall[0].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  await keychainTokens.clear();
  expect(await keychainTokens.read()).toBeNull();
});

test('a save that the keychain declines is an error', async () => {
  save.mockResolvedValueOnce(false);
  await expect(keychainTokens.write(tokens)).rejects.toThrow('did not save');
});
