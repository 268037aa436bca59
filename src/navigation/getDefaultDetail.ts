import type { Pane } from '../types/pane';
import type { SessionDetail } from './routes';

/** A pane opens as a chat if the app can parse its agent, and as a terminal otherwise. */
export function getDefaultDetail(pane: Pane): SessionDetail {
  const hasChat = pane.agent !== 'none' && pane.agent !== 'other';
  return { view: hasChat ? 'chat' : 'terminal', paneKey: pane.key };
}
