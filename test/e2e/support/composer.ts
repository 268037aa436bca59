import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';

export function getComposerInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function attachImage(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach image').tap();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposerInput(page).fill(text);
  await getButton(page, 'Send').tap();
}
