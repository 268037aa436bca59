import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '../theme';

/** True when the system font is so large that texts which share a row must stack. */
export function useIsFontLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
