import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../constants/limits';

/** Returns the allowed type size that is nearest to `fontSize`. */
export function clampFontSize(fontSize: number): number {
  return Math.min(Math.max(Math.round(fontSize), MIN_FONT_SIZE), MAX_FONT_SIZE);
}
