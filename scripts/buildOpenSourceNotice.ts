import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createOpenSourceNotice } from './createOpenSourceNotice';

const rootDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(rootDirectory, 'src/generated');

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'openSourceNotice.json'),
  JSON.stringify(createOpenSourceNotice(rootDirectory)),
);
