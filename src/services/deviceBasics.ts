import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deviceConnection } from './deviceConnection';
import type { Environment } from './environment';

/** The parts of the environment that every entry point builds the same way. */
export function deviceBasics(
  baseUrl: string,
): Pick<Environment, 'storage' | 'clock' | 'connection'> {
  return {
    storage: createAsyncStorage('celerate'),
    clock: {
      now: () => Date.now(),
      timezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    connection: deviceConnection(baseUrl),
  };
}
