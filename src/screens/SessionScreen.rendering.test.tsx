import { act } from '@testing-library/react-native';

import { createTmuxPanes } from '../../dev/scenarios/hosts/createTmuxPanes';
import { advanceTime, createAgentHost, openHost } from '../../test/screens/openAgentSession';
import { renderApp } from '../../test/screens/renderApp';
import * as paneRowModule from '../components/session/PaneRow';

const PANE_COUNT = 200;

beforeEach(() => jest.useFakeTimers());

test('a refresh that changes one of 200 panes renders only that pane’s row', async () => {
  const renderPaneRow = jest.spyOn(paneRowModule, 'PaneRow');
  const agentEntries = Array.from(
    { length: PANE_COUNT },
    (_, index) => [`window-${index}`, { agent: 'claude-code', title: `Task ${index}` }] as const,
  );
  const panes = createTmuxPanes('tasks', Object.fromEntries(agentEntries));
  const { getHost } = await renderApp({ scenario: { hosts: [createAgentHost({}, { panes })] } });
  await openHost();
  renderPaneRow.mockClear();

  await act(async () => getHost('Workstation').getPane('Task 3').agent?.setWorking());
  await advanceTime(3_000);

  expect(renderPaneRow.mock.calls.map(([{ pane }]) => pane.title)).toEqual(['Task 3']);
});
