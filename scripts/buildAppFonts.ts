import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createFontSubset, TEXT_FONT_PATHS, TEXT_RANGES } from './createFontSubset';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/generated');

/**
 * Writes the app's monospace fonts without ligatures, which would draw `!=` or `->` in a command as
 * one other symbol. React Native has no style that turns them off.
 */
async function buildAppFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [weight, modulePath] of Object.entries(TEXT_FONT_PATHS)) {
    const font = await createFontSubset(modulePath, TEXT_RANGES, 'sfnt');
    await writeFile(path.join(OUTPUT_DIRECTORY, `mono-${weight}.ttf`), font);
  }
}

void buildAppFonts();
