import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIGS = { web: 'dev/web/vite.config.mts', admin: 'admin/vite.config.mts' };

/** Builds the pages as for release, but from the dev entry, which hands in the local store. Set PAGES to reuse a build. */
export default function buildPages() {
  if (process.env.PAGES) return;
  const folder = mkdtempSync(path.join(tmpdir(), 'celerate-pages-'));
  process.env.PAGES = folder;
  for (const [name, config] of Object.entries(CONFIGS)) {
    execFileSync(
      'npx',
      ['vite', 'build', '-c', config, '--outDir', path.join(folder, name), '--logLevel', 'error'],
      { stdio: 'inherit' },
    );
  }
  return () => rmSync(folder, { recursive: true });
}
