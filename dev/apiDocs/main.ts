import { writeFileSync } from 'node:fs';
import { renderApiDocs } from './render';

renderApiDocs().then(files =>
  Object.entries(files).forEach(([path, text]) => writeFileSync(path, text)),
);
