import * as z from 'zod';

// The content policy forbids eval, which Zod would otherwise try as the first schema is built.
z.config({ jitless: true });
