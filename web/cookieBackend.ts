import * as z from 'zod';
import { createHttpBackend } from '../src/services/backend/httpBackend';
import { tokensInMemory } from '../src/services/backend/TokenStore';

// The content policy forbids eval, which Zod would otherwise try on a schema that is used often.
z.config({ jitless: true });

export const backend = createHttpBackend({
  baseUrl: location.origin,
  tokens: tokensInMemory(),
  cookie: true,
});
