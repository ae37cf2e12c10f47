/** Builds both release bundles, compiles them with Hermes and checks what went in: `npm run test:bundles`. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const UNSHIPPED = /^(dev|test|admin|server|web)[\\/]/;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const entry = process.argv[2] ?? 'index.js';
const folder = mkdtempSync(join(tmpdir(), 'celerate-bundles-'));

function run(program: string, args: string[]) {
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function check(platform: string) {
  const bundle = join(folder, `${platform}.js`);
  // As Xcode and Gradle do it: Metro leaves the minifying to Hermes.
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    '--dev=false',
    '--minify=false',
    `--assets-dest=${folder}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const modules = sources.map(source => relative('.', source));
  if (!modules.includes(entry))
    throw new Error(`The ${platform} source map does not list ${entry}.`);
  const strays = modules.filter(path => UNSHIPPED.test(path));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);

  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modules.length} modules, ${megabytes} MB of Hermes bytecode`);
}

try {
  ['ios', 'android'].forEach(check);
} finally {
  rmSync(folder, { recursive: true });
}
