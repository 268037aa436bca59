import { SYMBOL_FONT_FAMILY, TEXT_FONT_FAMILY } from '../terminal-page/fontFamilies';
import {
  type CodePointRange,
  createFontSubset,
  TEXT_FONT_PATHS,
  TEXT_RANGES,
} from './createFontSubset';

interface EmbeddedFont {
  modulePath: string;
  ranges: readonly CodePointRange[];
  descriptors: string;
}

/** Punctuation, arrows, mathematical and technical symbols, shapes, dingbats and Braille. */
const SYMBOL_RANGES: CodePointRange[] = [[0x2010, 0x2bff]];

/** Scales a proportional font's symbols down to the width of a cell. */
function describeSymbolFace(sizePercentage: number): string {
  return `font-family:"${SYMBOL_FONT_FAMILY}";size-adjust:${sizePercentage}%`;
}

/** Among the faces of one family, a browser tries the last one first. */
const EMBEDDED_FONTS: EmbeddedFont[] = [
  {
    modulePath: TEXT_FONT_PATHS.regular,
    ranges: TEXT_RANGES,
    descriptors: `font-family:"${TEXT_FONT_FAMILY}"`,
  },
  {
    modulePath: TEXT_FONT_PATHS.bold,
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

async function createFontFaceRule({ modulePath, ranges, descriptors }: EmbeddedFont) {
  const subset = await createFontSubset(modulePath, ranges, 'woff');
  return `@font-face{${descriptors};src:url(data:font/woff;base64,${subset.toString('base64')})}`;
}

/** Returns the CSS that embeds the terminal's fonts as data URLs. */
export async function createFontFaceRules(): Promise<string> {
  const rules = await Promise.all(EMBEDDED_FONTS.map(createFontFaceRule));
  return rules.join('');
}
