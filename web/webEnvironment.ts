import { deviceBasics } from '../src/services/deviceBasics';
import type { Environment } from '../src/services/environment';
import { appleWebSignIn } from './appleWebSignIn';
import { deferredBackend } from './deferredBackend';

async function download(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
}

export function webEnvironment(): Environment {
  return {
    ...deviceBasics(location.origin),
    backend: deferredBackend,
    saveFile: download,
    appleSignIn: appleWebSignIn(deferredBackend),
  };
}
