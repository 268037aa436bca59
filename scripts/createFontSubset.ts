import { readFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

export type CodePointRange = readonly [first: number, last: number];

export const TEXT_FONT_PATHS = {
  regular: '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
  bold: '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf',
};

/** The Basic Multilingual Plane up to the end of the private use area, which has Powerline's. */
export const TEXT_RANGES: CodePointRange[] = [
  [0x20, 0xd7ff],
  [0xe000, 0xf8ff],
];

/** Omits emoji, so that the system's color font draws them. */
function listCharacters(ranges: readonly CodePointRange[]): string {
  return ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
    )
    .join('')
    .replace(/\p{Emoji_Presentation}/gu, '');
}

/** Returns the glyphs in `ranges` without layout features, and so without ligatures. */
export async function createFontSubset(
  modulePath: string,
  ranges: readonly CodePointRange[],
  targetFormat: 'sfnt' | 'woff',
): Promise<Buffer> {
  const font = await readFile(require.resolve(modulePath));
  return subsetFont(font, listCharacters(ranges), {
    targetFormat,
    keepFeatures: [],
    noHinting: true,
    notdefOutline: true,
  });
}
