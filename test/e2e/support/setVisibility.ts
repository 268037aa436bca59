import type { Page } from '@playwright/test';

import type { AppVisibility } from '../../../src/types/dependencies';

export function setVisibility(page: Page, visibility: AppVisibility): Promise<void> {
  return page.evaluate(
    (value) => window.preview.dependencies.visibilityMonitor.setVisibility(value),
    visibility,
  );
}
