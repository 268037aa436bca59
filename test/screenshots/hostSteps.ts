import { expect } from '@playwright/test';

import type { AgentRequest } from '../../dev/agents/agentTypes';
import { getText } from '../e2e/support/locators';
import type { Step } from './ScreenState';

/** The demo host that these steps change. */
export const HOST_NAME = 'Workstation';

const MAX_RECONNECT_DELAY_MS = 16_000;

/** Makes the host accept the command with `commandName` and never answer it. */
export function stallCommand(commandName: string): Step {
  return (page) =>
    page.evaluate(
      ([hostName, name]) => {
        const { execHandlers, channelHandlers } = window.preview.getHost(hostName).sshHost;
        execHandlers.set(name, () => new Promise(() => {}));
        channelHandlers.set(name, () => ({}));
      },
      [HOST_NAME, commandName] as const,
    );
}

/** Makes the command with `commandName` print `stdout` and exit with `exitCode`. */
export function replaceCommand(commandName: string, exitCode: number, stdout = ''): Step {
  return (page) =>
    page.evaluate(
      ([hostName, name, result]) => {
        const { execHandlers, channelHandlers } = window.preview.getHost(hostName).sshHost;
        execHandlers.set(name, () => result);
        channelHandlers.set(name, (_command, channel) => {
          channel.write(result.stdout);
          channel.exit(result.exitCode);
          return {};
        });
      },
      [HOST_NAME, commandName, { exitCode, stdout }] as const,
    );
}

export function showPrompt(paneTitle: string, request: AgentRequest): Step {
  return (page) =>
    page.evaluate(
      ([hostName, title, prompt]) =>
        window.preview.getHost(hostName).getPane(title).agent?.showPrompt(prompt),
      [HOST_NAME, paneTitle, request] as const,
    );
}

export function endTurn(paneTitle: string, replyText: string): Step {
  return (page) =>
    page.evaluate(
      ([hostName, title, text]) =>
        window.preview.getHost(hostName).getPane(title).agent?.setIdle(text),
      [HOST_NAME, paneTitle, replyText] as const,
    );
}

export function closePane(paneTitle: string): Step {
  return (page) =>
    page.evaluate(([hostName, title]) => window.preview.getHost(hostName).getPane(title).close(), [
      HOST_NAME,
      paneTitle,
    ] as const);
}

/** Drops the connection and refuses new ones. */
export const disconnectHost: Step = (page) =>
  page.evaluate((hostName) => {
    const { sshHost } = window.preview.getHost(hostName);
    sshHost.connectFault = 'refuse';
    sshHost.dropConnections();
  }, HOST_NAME);

/** Disconnects the host, and advances the page's clock until the app stops retrying. */
export const exhaustRetries: Step = async (page) => {
  await page.clock.install();
  await disconnectHost(page);
  await expect(async () => {
    await page.clock.fastForward(MAX_RECONNECT_DELAY_MS);
    expect(await getText(page, 'Connection lost').count()).toBeGreaterThan(0);
  }).toPass({ intervals: [0] });
};
