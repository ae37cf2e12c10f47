import type { Backend } from './backend/Backend';
import type { Billing } from './billing';
import type { Reminders } from './reminders/Reminders';
import type { KeyValueStore } from './storage/KeyValueStore';

export interface AppleCredential {
  identityToken: string;
  /** The raw value; the token carries its SHA-256 in hex. */
  nonce: string;
  /** The server trades it for the token that it revokes when the account is deleted. */
  authorizationCode?: string;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the learner cancels. */
  signIn(): Promise<AppleCredential | null>;
}

export interface Clock {
  /** The device's own time, in milliseconds. It may be wrong. */
  now(): number;
  timezone(): string;
}

export interface Connection {
  /** Calls back with the current state and on each change; returns the way to stop. */
  watch(listener: (online: boolean) => void): () => void;
}

/** The app's outside world, handed in by an entry point. */
export interface Environment {
  backend: Backend;
  storage: KeyValueStore;
  clock: Clock;
  connection: Connection;
  /** Hands a file to the learner: the share sheet on a phone, a download in a browser. */
  saveFile(name: string, json: string): Promise<void>;
  billing?: Billing;
  reminders?: Reminders;
  appleSignIn?: AppleSignIn;
}
