import { StyleSheet, View } from 'react-native';

import { useSessionState } from '../../hooks/useSessionState';
import { formatHostAddress } from '../../services/hosts/formatHostAddress';
import { spacing } from '../../theme';
import type { Host } from '../../types/host';
import { Header } from '../common/Header';
import { StateView } from '../common/StateView';
import { ConnectionPill } from './ConnectionPill';
import { FailureView } from './FailureView';
import { ReconnectBanner } from './ReconnectBanner';
import { SessionTree, type SessionTreeActions } from './SessionTree';

interface SessionOverviewProps extends SessionTreeActions {
  host: Host;
  onBack(): void;
  onEditHost(): void;
}

/** The host's header, with its blocked agents and trees or the reason that there are none. */
export function SessionOverview({ host, onBack, onEditHost, ...actions }: SessionOverviewProps) {
  const connState = useSessionState(host.id, (state) => state.connState);
  const failure = useSessionState(host.id, (state) => state.failure);
  const sections = useSessionState(host.id, (state) => state.sections);
  const isAwaitingTrust = useSessionState(host.id, (state) => state.untrustedHostKey !== undefined);
  const hasConnected = connState === 'connected' || connState === 'reconnecting';

  function renderContent() {
    if (failure) return <FailureView hostId={host.id} failure={failure} onEditHost={onEditHost} />;
    if (isAwaitingTrust) return null;
    if (!hasConnected) return <StateView title={`Connecting to ${host.name}`} />;
    if (!sections) return <StateView title="Looking for herdr and tmux" />;
    return <SessionTree hostId={host.id} sections={sections} {...actions} />;
  }

  return (
    <View style={styles.overview}>
      <Header title={host.name} subtitle={formatHostAddress(host)} onBack={onBack}>
        <View aria-live="polite" style={styles.pill}>
          <ConnectionPill connState={connState} />
        </View>
      </Header>
      {hasConnected && <ReconnectBanner hostId={host.id} />}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flex: 1 },
  pill: { paddingRight: spacing.md },
});
