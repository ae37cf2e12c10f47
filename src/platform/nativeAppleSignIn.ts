import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { AppleSignIn } from '../services/environment';

const wasCanceled = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;

export const nativeAppleSignIn: AppleSignIn = {
  isAvailable: async () => appleAuth.isSupported,

  async signIn() {
    try {
      // The library draws a random nonce, gives Apple its SHA-256 and returns the raw value.
      const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      if (!identityToken) throw new Error('Apple returned no identity token.');
      return { identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
    } catch (error) {
      if (wasCanceled(error)) return null;
      throw error;
    }
  },
};
