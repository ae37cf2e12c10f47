/// <reference types="apple-signin-api" />
import { isPlainObject } from 'es-toolkit';
import { APPLE_RETURN_PATH } from '../core/wire/paths';
import type { Backend } from '../src/services/backend/Backend';
import type { AppleSignIn } from '../src/services/environment';

const SCRIPT =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CANCELLATIONS = ['popup_closed_by_user', 'user_cancelled_authorize'];

const loadScript = () =>
  new Promise((onload, onerror) =>
    document.head.append(
      Object.assign(document.createElement('script'), { src: SCRIPT, onload, onerror }),
    ),
  );

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Apple's pop-up flow. Its script is fetched only where the server names a client id. */
export function appleWebSignIn(backend: Pick<Backend, 'signInOptions'>): AppleSignIn {
  let config: AppleSignInAPI.ClientConfigI;
  return {
    async isAvailable() {
      const { appleWebClientId: clientId } = await backend.signInOptions();
      if (!clientId) return false;
      // Ahead of the tap, since a browser blocks a pop-up that opens late.
      await loadScript();
      config = {
        clientId,
        scope: 'email',
        redirectURI: location.origin + APPLE_RETURN_PATH,
        usePopup: true,
      };
      return true;
    },

    async signIn() {
      const nonce = crypto.randomUUID();
      AppleID.auth.init({ ...config, nonce: await sha256(nonce) });
      try {
        const { authorization } = await AppleID.auth.signIn();
        return {
          identityToken: authorization.id_token,
          nonce,
          authorizationCode: authorization.code,
        };
      } catch (failure) {
        if (isPlainObject(failure) && CANCELLATIONS.includes(failure.error)) return null;
        throw failure;
      }
    },
  };
}
