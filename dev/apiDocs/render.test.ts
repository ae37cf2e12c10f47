import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { renderApiDocs } from './render';

test('the API docs match the schemas; if not, run `npm run docs:api`', async () => {
  for (const [path, text] of Object.entries(await renderApiDocs()))
    expect(readFileSync(path, 'utf8')).toBe(text);
});
