import { act, screen, waitFor } from '@testing-library/react-native';

import type { ScenarioHost } from '../../dev/scenarios/Scenario';
import { parseAppMessage, type PageMessage } from '../../src/types/terminalMessages';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export const PAGE_SIZE = { columnCount: 44, rowCount: 40 };

const HOST: ScenarioHost = {
  name: 'Laptop',
  hostname: 'laptop.local',
  username: 'dev',
  multiplexers: ['tmux'],
  lastConnectedMinutesAgo: 1,
  panes: [
    { multiplexer: 'tmux', location: ['api', 'main'], label: 'tests' },
    { multiplexer: 'tmux', location: ['api', 'main'], label: 'review', agent: { agent: 'codex' } },
    { multiplexer: 'tmux', location: ['api', 'logs'], label: 'tail' },
  ],
};

/** Opens the terminal of a shell pane, with the test in the place of the terminal page. */
export async function renderTerminal(paneTitle: 'tests' | 'tail' = 'tests') {
  const app = await renderApp({ scenario: { hosts: [HOST] } });
  const { terminalPage } = app.dependencies;
  const host = app.getHost(HOST.name);

  function emitFromPage(message: PageMessage): Promise<void> {
    return act(async () => terminalPage.sendMessage(JSON.stringify(message)));
  }

  /** Sends the page's startup messages, and waits until the terminal is attached. */
  async function loadPage(): Promise<void> {
    await emitFromPage({ type: 'loaded' });
    await emitFromPage({ type: 'resize', ...PAGE_SIZE });
    await waitFor(() => expect(screen.getByRole('button', { name: 'Esc' })).toBeEnabled());
  }

  function listPageMessages(type: string) {
    return terminalPage.receivedMessages
      .map(parseAppMessage)
      .filter((message) => message?.type === type);
  }

  await pressButton(new RegExp(`^${HOST.name},`));
  await pressButton(new RegExp(`^${paneTitle},`));
  await loadPage();
  return { ...app, host, pane: host.getPane(paneTitle), emitFromPage, loadPage, listPageMessages };
}
