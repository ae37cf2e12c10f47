import { v4 as newId } from 'uuid';
import type { AppleSignIn } from '../../src/services/environment';

export const localAppleSignIn: AppleSignIn = {
  isAvailable: async () => true,
  async signIn() {
    const nonce = newId();
    const response = await fetch(`/dev/apple-token/${nonce}`, { method: 'POST' });
    return { identityToken: await response.text(), nonce };
  },
};
