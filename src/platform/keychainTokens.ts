import * as Keychain from 'react-native-keychain';
import type { Tokens, TokenStore } from '../services/backend/TokenStore';

const service = 'app.celerate.session';

export const keychainTokens: TokenStore = {
  async read() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? (JSON.parse(entry.password) as Tokens) : null;
  },

  async write(tokens) {
    const saved = await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // A sync may finish after the screen locks, and a backup must not carry a session elsewhere.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain did not save the session.');
  },

  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
