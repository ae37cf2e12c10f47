import { createHash } from 'node:crypto';
import { stringify, type Options } from 'csv-stringify/sync';
import { range } from 'es-toolkit';
import type { TestLearner, TestServer } from './testServer';

/** Made-up words that no other seed shares. */
export const wordsFor = (seed: string, count: number) =>
  createHash('shake256', { outputLength: 3 * count })
    .update(seed)
    .digest('hex')
    .match(/.{6}/g)
    .join(' ');

/** Rows as long as real questions, with stock phrases, commas, quotation marks and line breaks. */
export const questionRows = (count: number, batch: string) =>
  range(count).map(number => {
    const words = (part: string, length: number) => wordsFor(`${batch}/${number}/${part}`, length);
    return {
      task: 'RBT A.1',
      vignette: `Zoë says, "Wait; not yet".\n${words('vignette', 35)}.`,
      stem: `What should the technician do about ${words('stem', 4)}?`,
      ...Object.fromEntries(
        [...'ABCD'].flatMap(letter => [
          [`option ${letter}`, words(letter, 6)],
          [`why wrong ${letter}`, letter === 'B' ? '' : words(`not ${letter}`, 14)],
        ]),
      ),
      key: 'B',
      rationale: words('rationale', 25),
    };
  });

export const csvOf = (rows: object[], options: Options = {}) =>
  stringify(rows, { header: true, ...options });

export function sheetsFor(server: TestServer, editor: TestLearner, kind = 'questions') {
  async function upload(step: string, body: string | Buffer) {
    const { sessionToken } = await editor.session();
    const response = await fetch(`${server.url}/admin/api/sheets/${kind}/${step}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${sessionToken}`, 'content-type': 'text/csv' },
      body,
    });
    return { status: response.status, ...(await response.json()) };
  }
  const preview = file => upload('preview', file);
  const commit = (file, { fingerprint }) => upload(`import?fingerprint=${fingerprint}`, file);
  return {
    preview,
    commit,
    import: async file => commit(file, await preview(file)),
    export: async (query = '') => (await editor.call(`GET /admin/api/sheets/${kind}${query}`)).body,
  };
}
