import type { MultiplexerKind } from '../../types/host';
import type { PaneKey } from '../../types/pane';

const SEPARATOR = '|';

export function formatPaneKey(
  hostId: string,
  multiplexerKind: MultiplexerKind,
  serverId: string,
  paneId: string,
): PaneKey {
  return [hostId, multiplexerKind, serverId, paneId].join(SEPARATOR);
}

export function parsePaneKey(paneKey: PaneKey): { hostId: string; multiplexerKind: string } {
  const [hostId = '', multiplexerKind = ''] = paneKey.split(SEPARATOR);
  return { hostId, multiplexerKind };
}
