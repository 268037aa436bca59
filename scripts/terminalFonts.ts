import { readFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { SYMBOL_FONT_FAMILY, TEXT_FONT_FAMILY } from '../terminal-page/fontFamilies';

type CodePointRange = readonly [first: number, last: number];

interface EmbeddedFont {
  modulePath: string;
  ranges: readonly CodePointRange[];
  descriptors: string;
}

/** The Basic Multilingual Plane up to the end of the private use area, which has Powerline's. */
const TEXT_RANGES: CodePointRange[] = [
  [0x20, 0xd7ff],
  [0xe000, 0xf8ff],
];

/** Punctuation, arrows, mathematical and technical symbols, shapes, dingbats and Braille. */
const SYMBOL_RANGES: CodePointRange[] = [[0x2010, 0x2bff]];

/** Scales a proportional font's symbols down to the width of a cell. */
function describeSymbolFace(sizePercentage: number): string {
  return `font-family:"${SYMBOL_FONT_FAMILY}";size-adjust:${sizePercentage}%`;
}

/** Among the faces of one family, a browser tries the last one first. */
const EMBEDDED_FONTS: EmbeddedFont[] = [
  {
    modulePath: '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
    ranges: TEXT_RANGES,
    descriptors: `font-family:"${TEXT_FONT_FAMILY}"`,
  },
  {
    modulePath: '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf',
    ranges: TEXT_RANGES,
    descriptors: `font-family:"${TEXT_FONT_FAMILY}";font-weight:700`,
  },
  {
    modulePath: '@expo-google-fonts/noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf',
    ranges: [
      [0x2300, 0x23ff],
      [0x26e2, 0x26ff],
    ],
    descriptors: describeSymbolFace(85),
  },
  {
    modulePath: '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf',
    ranges: SYMBOL_RANGES,
    descriptors: describeSymbolFace(85),
  },
  {
    modulePath: 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
    ranges: SYMBOL_RANGES,
    descriptors: describeSymbolFace(100),
  },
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

async function createFontFaceRule({ modulePath, ranges, descriptors }: EmbeddedFont) {
  const font = await readFile(require.resolve(modulePath));
  // Without layout features there are no ligatures, which would merge cells.
  const subset = await subsetFont(font, listCharacters(ranges), {
    targetFormat: 'woff',
    keepFeatures: [],
    noHinting: true,
    notdefOutline: true,
  });
  return `@font-face{${descriptors};src:url(data:font/woff;base64,${subset.toString('base64')})}`;
}

/** Returns the CSS that embeds the terminal's fonts as data URLs. */
export async function createFontFaceRules(): Promise<string> {
  const rules = await Promise.all(EMBEDDED_FONTS.map(createFontFaceRule));
  return rules.join('');
}
