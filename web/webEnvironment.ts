import { createHttpBackend } from '../src/services/backend/httpBackend';
import { tokensInMemory } from '../src/services/backend/TokenStore';
import { deviceBasics } from '../src/services/deviceBasics';
import type { Environment } from '../src/services/environment';
import { appleWebSignIn } from './appleWebSignIn';

async function download(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
}

export function webEnvironment(): Environment {
  const baseUrl = location.origin;
  const backend = createHttpBackend({ baseUrl, tokens: tokensInMemory(), cookie: true });
  return {
    ...deviceBasics(baseUrl),
    backend,
    saveFile: download,
    appleSignIn: appleWebSignIn(backend),
  };
}
