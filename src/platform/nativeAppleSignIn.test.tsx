import { NativeModules } from 'react-native';

const performRequest = jest.fn();
NativeModules.RNAppleAuthModule = {
  isSupported: true,
  performRequest,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { nativeAppleSignIn } = jest.requireActual('./nativeAppleSignIn');

const appleError = code => Object.assign(new Error(`Apple error ${code}`), { code });

test('asks for the address alone, and returns the token with its raw nonce and code', async () => {
  const credential = { identityToken: 'jwt', nonce: 'raw', authorizationCode: 'code' };
  performRequest.mockResolvedValueOnce({ ...credential, user: 'apple-id' });
  expect(await nativeAppleSignIn.isAvailable()).toBe(true);
  expect(await nativeAppleSignIn.signIn()).toEqual(credential);
  expect(performRequest).toHaveBeenCalledWith({
    nonceEnabled: true,
    requestedOperation: 1,
    requestedScopes: [0],
  });
});

test('a missing code is left out, since the server refuses a null', async () => {
  performRequest.mockResolvedValueOnce({
    identityToken: 'jwt',
    nonce: 'raw',
    authorizationCode: null,
  });
  expect(await nativeAppleSignIn.signIn()).toEqual({ identityToken: 'jwt', nonce: 'raw' });
});

test('canceling is not an error', async () => {
  performRequest.mockRejectedValueOnce(appleError('1001'));
  expect(await nativeAppleSignIn.signIn()).toBeNull();
});

test('a failure and a reply with no token are errors', async () => {
  performRequest.mockRejectedValueOnce(appleError('1004'));
  await expect(nativeAppleSignIn.signIn()).rejects.toThrow('1004');
  performRequest.mockResolvedValueOnce({ identityToken: null, nonce: 'raw' });
  await expect(nativeAppleSignIn.signIn()).rejects.toThrow('no identity token');
});
