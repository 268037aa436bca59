import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

/** Screens below the top of the stack stay in the document, so only visible elements count. */
export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Finds a host card or a pane row, whose label starts with its name and continues with details. */
export function getRow(scope: Scope, name: string): Locator {
  return getButton(scope, new RegExp(`^${name.replace(/[^\w ]/g, '\\$&')},`));
}

/** Finds the cards under "Needs you" that contain `text`, or else all of them. */
export function getBlockedCard(page: Page, text?: string): Locator {
  return page.getByTestId('blocked-agent-card').filter({ hasText: text, visible: true });
}
