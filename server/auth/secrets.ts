import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Secrets are random, so a plain hash is enough to make a stolen table useless. */
export const hashOf = (secret: string) => hash('sha256', secret);
