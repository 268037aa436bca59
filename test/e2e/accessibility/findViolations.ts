import type { Page } from '@playwright/test';

import { type ControlRecord, readScreen, type Rgba, type TextRecord } from './readScreen';

const MIN_TARGET_SIZE = 44;
/** The width of a letter key of the system keyboard on the narrowest phone. */
const MIN_TERMINAL_KEY_WIDTH = 26;
const MIN_CONTRAST_RATIO = 4.5;
const TRANSPARENT: Rgba = [0, 0, 0, 0];

function blendColors(top: Rgba, bottom: Rgba): Rgba {
  const bottomWeight = bottom[3] * (1 - top[3]);
  const alpha = top[3] + bottomWeight;
  if (alpha === 0) return TRANSPARENT;
  const blendChannel = (index: 0 | 1 | 2) =>
    (top[index] * top[3] + bottom[index] * bottomWeight) / alpha;
  return [blendChannel(0), blendChannel(1), blendChannel(2), alpha];
}

/** Returns the color on screen of a pixel that is drawn in `color` on top of `layers`. */
function compositeColor(color: Rgba, layers: TextRecord['layers']): Rgba {
  return layers.reduce<Rgba>((top, { backgroundColor, opacity }) => {
    const [red, green, blue, alpha] = blendColors(top, backgroundColor);
    return [red, green, blue, alpha * opacity];
  }, color);
}

/** The relative luminance that WCAG 2 defines. */
function getLuminance([red, green, blue]: Rgba): number {
  const linearize = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  return (
    0.2126 * linearize(red / 255) + 0.7152 * linearize(green / 255) + 0.0722 * linearize(blue / 255)
  );
}

function checkText({ text, color, layers }: TextRecord): string[] {
  const luminances = [color, TRANSPARENT].map((top) => getLuminance(compositeColor(top, layers)));
  const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  return ratio < MIN_CONTRAST_RATIO ? [`Text "${text}" has contrast ${ratio.toFixed(2)}`] : [];
}

function checkControl({ role, name, width, height, isTerminalKey }: ControlRecord): string[] {
  const minWidth = isTerminalKey ? MIN_TERMINAL_KEY_WIDTH : MIN_TARGET_SIZE;
  const isSmall = Math.round(width) < minWidth || Math.round(height) < MIN_TARGET_SIZE;
  const violations: string[] = [];
  if (!role) violations.push(`Control "${name}" has no role`);
  if (!name) violations.push(`A control with role ${role} has no name`);
  // Links occur only inside a sentence, where WCAG sets no target size.
  if (isSmall && role !== 'link') violations.push(`Control "${name}" is ${width}x${height}`);
  return violations;
}

/** Checks the role, name and target size of each control, and the contrast of each text. */
export async function findViolations(page: Page): Promise<string[]> {
  const { controls, texts } = await page.evaluate(readScreen);
  if (controls.length === 0 || texts.length === 0) return ['The screen has no control or no text'];
  return [...controls.flatMap(checkControl), ...texts.flatMap(checkText)];
}
