import Config from 'react-native-config';
import { createHttpBackend } from '../services/backend/httpBackend';
import { deviceBasics } from '../services/deviceBasics';
import type { Environment } from '../services/environment';
import { keychainTokens } from './keychainTokens';
import { nativeAppleSignIn } from './nativeAppleSignIn';
import { notifeeReminders } from './reminders/notifeeReminders';
import { saveFile } from './saveFile';

export function phoneEnvironment(): Environment {
  const baseUrl = Config.API_URL;
  if (!baseUrl) throw new Error('Set API_URL in .env (copy .env.example), then rebuild the app.');
  return {
    ...deviceBasics(baseUrl),
    backend: createHttpBackend({ baseUrl, tokens: keychainTokens }),
    reminders: notifeeReminders(),
    appleSignIn: nativeAppleSignIn,
    saveFile,
  };
}
