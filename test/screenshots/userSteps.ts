import { expect } from '@playwright/test';

import { getButton, getRow, getText } from '../e2e/support/locators';
import type { Step } from './ScreenState';

export function tapButton(name: string | RegExp): Step {
  return (page) => getButton(page, name).last().tap();
}

export function tapControl(role: 'tab' | 'radio' | 'switch' | 'checkbox', name: string): Step {
  return (page) => page.getByRole(role, { name, exact: true }).tap();
}

/** Taps a host card or a pane row. */
export function tapRow(name: string): Step {
  return (page) => getRow(page, name).tap();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Waits for `text`, and scrolls it into view if it is outside. */
export function showText(text: string | RegExp): Step {
  return (page) => getText(page, text).last().scrollIntoViewIfNeeded();
}

export function waitForText(text: string | RegExp): Step {
  return (page) => expect(getText(page, text).first()).toBeVisible();
}

export function openPane(hostName: string, paneTitle: string): Step[] {
  return [tapRow(hostName), tapRow(paneTitle)];
}
