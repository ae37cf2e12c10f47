import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The lines of a folder's text files, without the blank ones. */
export const linesIn = (folder: string) =>
  readdirSync(folder)
    .filter(file => file.endsWith('.txt'))
    .sort()
    .flatMap(file => readFileSync(path.join(folder, file), 'utf8').split(/\r?\n/))
    .filter(Boolean);
