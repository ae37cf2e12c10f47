import type { AppleSignIn } from '../../src/services/environment';

export const localAppleSignIn: AppleSignIn = {
  isAvailable: async () => true,
  signIn: async () => (await fetch('/dev/apple-credential', { method: 'POST' })).json(),
};
