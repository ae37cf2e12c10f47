import type { Environment } from '../services/environment';
import { documentsIn } from '../services/storage/documents';

let handedIn: Environment | undefined;

export function setEnvironment(value: Environment): void {
  handedIn = value;
}

export function environment(): Environment {
  if (!handedIn) throw new Error('App hands in the environment before any screen shows');
  return handedIn;
}

export const documents = () => documentsIn(environment().storage);
