import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ChatView } from '../components/chat/ChatView';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';
import { HostKeyMismatchView } from '../components/session/HostKeyMismatchView';
import { HostKeySheet } from '../components/session/HostKeySheet';
import { SessionOverview } from '../components/session/SessionOverview';
import { TerminalView } from '../components/terminal/TerminalView';
import { useHostSession } from '../hooks/useHostSession';
import { useSessionLayout } from '../hooks/useSessionLayout';
import { useSessionState } from '../hooks/useSessionState';
import { useStores } from '../hooks/useStores';
import { getDefaultDetail } from '../navigation/getDefaultDetail';
import type { SessionDetail, StackScreenProps } from '../navigation/routes';
import { useSessionNavigation } from '../navigation/useSessionNavigation';
import { colors } from '../theme';

export function SessionScreen(props: StackScreenProps<'Session'>) {
  const { hostId, detail } = props.route.params;
  const { hostStore, sessionManager } = useStores();
  const host = useStore(hostStore, ({ hosts }) => hosts.find(({ id }) => id === hostId));
  const session = useHostSession(hostId);
  const failure = useSessionState(hostId, (state) => state.failure);
  const untrustedHostKey = useSessionState(hostId, (state) => state.untrustedHostKey);
  const hasTree = useSessionState(hostId, (state) => !state.failure && !!state.sections?.length);
  const isFocused = useIsFocused();
  const { isSplit, sidebarWidth } = useSessionLayout(detail?.view === 'terminal');
  // Until there is a pane to pick, the connection's state takes the whole width.
  const hasSidebar = isSplit && (hasTree || detail !== undefined);
  const actions = useSessionNavigation(props, { isSplit });

  useEffect(() => sessionManager.openSession(hostId), [sessionManager, hostId]);
  const openPaneKey = isFocused ? detail?.paneKey : undefined;
  useEffect(
    () => (openPaneKey ? session.markPaneOpen(openPaneKey) : undefined),
    [session, openPaneKey],
  );

  if (!host) return null;
  if (failure?.code === 'hostKeyMismatch') {
    return (
      <Screen>
        <HostKeyMismatchView
          hostname={host.hostname}
          failure={failure}
          onDisconnect={actions.leaveSession}
        />
      </Screen>
    );
  }

  function renderDetail({ view, paneKey }: SessionDetail) {
    const onBack = isSplit ? undefined : actions.closeDetail;
    return view === 'chat' ? (
      <ChatView
        key={paneKey}
        hostId={hostId}
        paneKey={paneKey}
        onBack={onBack}
        onOpenTerminal={() => actions.switchView({ view: 'terminal', paneKey })}
        onOpenPane={(pane) => actions.replaceDetail(getDefaultDetail(pane), pane.hostId)}
      />
    ) : (
      <TerminalView
        hostId={hostId}
        paneKey={paneKey}
        isFocused={isFocused}
        onBack={onBack}
        onOpenChat={(key) => actions.switchView({ view: 'chat', paneKey: key })}
        onSwitchPane={(key) => actions.replaceDetail({ view: 'terminal', paneKey: key })}
        onPaneClosed={actions.showTree}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.columns}>
        {(isSplit || !detail) && (
          <View style={hasSidebar ? [styles.sidebar, { width: sidebarWidth }] : styles.column}>
            <SessionOverview
              host={host}
              selectedPaneKey={detail?.paneKey}
              onBack={actions.leaveSession}
              onEditHost={() => props.navigation.navigate('HostEditor', { hostId })}
              onOpenPane={actions.openPane}
              onOpenTerminal={(paneKey) => actions.openDetail({ view: 'terminal', paneKey })}
            />
          </View>
        )}
        {detail && <View style={styles.column}>{renderDetail(detail)}</View>}
        {hasSidebar && !detail && (
          <View style={styles.column}>
            <StateView
              icon="message-square"
              title="Pick a pane"
              message="An agent opens here as a chat, and any other pane as a terminal."
            />
          </View>
        )}
      </View>
      {isFocused && untrustedHostKey && (
        <HostKeySheet
          hostname={host.hostname}
          hostKey={untrustedHostKey}
          onTrust={() => void session.connection.trustHostKey()}
          onCancel={actions.leaveSession}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sidebar: { borderRightWidth: 1, borderRightColor: colors.border },
});
