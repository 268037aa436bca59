import { useBlockedPanes } from '../../hooks/useBlockedPanes';
import { useWatchedHostIds } from '../../hooks/useWatchedHostIds';
import type { Pane } from '../../types/pane';
import { SectionTitle } from '../common/SectionTitle';
import { BlockedAgentList } from '../session/BlockedAgentList';

/** The blocked agents of every watched host, then the title of the host list that follows. */
export function WatchedAgents({ onOpenPane }: { onOpenPane(pane: Pane): void }) {
  const watchedHostIds = useWatchedHostIds();
  const hasBlockedPanes = useBlockedPanes(watchedHostIds).length > 0;
  return (
    <>
      <BlockedAgentList hostIds={watchedHostIds} spansHosts onOpenPane={onOpenPane} />
      {hasBlockedPanes && <SectionTitle title="All hosts" />}
    </>
  );
}
