import { MultiplexerError } from '../Multiplexer';
import type { HerdrLayout } from './herdrSchemas';

/** A split must leave both halves wide or tall enough to work in. */
const MIN_SPLIT_COLUMN_COUNT = 160;
const MIN_SPLIT_ROW_COUNT = 20;

/** Returns the herdr arguments that add a pane. herdr itself would split a pane of any size. */
export function planPaneCreation(layouts: HerdrLayout[], localPaneId: string): string[] {
  for (const layout of layouts) {
    const rect = layout.panes.find((pane) => pane.pane_id === localPaneId)?.rect;
    if (!rect) continue;
    const splitArguments = ['pane', 'split', localPaneId, '--direction'];
    if (rect.width >= MIN_SPLIT_COLUMN_COUNT) return [...splitArguments, 'right'];
    if (rect.height >= MIN_SPLIT_ROW_COUNT) return [...splitArguments, 'down'];
    return ['tab', 'create', '--workspace', layout.workspace_id];
  }
  throw new MultiplexerError('paneNotFound', `No herdr layout contains pane ${localPaneId}`);
}
