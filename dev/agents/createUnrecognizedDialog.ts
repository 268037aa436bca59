import type { Dialog } from './agentTypes';
import { MenuDialog } from './MenuDialog';
import { wrapText } from './textLayout';

export function createUnrecognizedDialog(text: string): Dialog {
  return new MenuDialog({
    rows: [{ label: 'Accept', outcome: { type: 'approved' } }],
    digitAction: 'ignore',
    render: (_view, columnCount) => [
      '',
      ...wrapText(text, columnCount, ' '),
      '',
      ' [ Accept ]   Decline',
    ],
  });
}
