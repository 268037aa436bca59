import type { ViewportSize } from '@playwright/test';

interface Device {
  viewport: ViewportSize;
  /** The areas under the status bar, the notch and the home indicator. */
  insets: { top?: number; right?: number; bottom?: number; left?: number };
  hasOnlyMainStates?: boolean;
}

export const DEVICES: Device[] = [
  { viewport: { width: 360, height: 740 }, insets: { top: 24, bottom: 16 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
  {
    viewport: { width: 844, height: 390 },
    insets: { right: 47, bottom: 21, left: 47 },
    hasOnlyMainStates: true,
  },
];
