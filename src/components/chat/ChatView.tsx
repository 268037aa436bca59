import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOutgoingMessages } from '../../hooks/useOutgoingMessages';
import { usePane } from '../../hooks/usePane';
import { sizes, spacing } from '../../theme';
import type { Pane, PaneKey } from '../../types/pane';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Composer } from '../composer/Composer';
import { MenuNotice } from '../composer/MenuNotice';
import { PromptDock } from '../prompt/PromptDock';
import { getProgramName } from '../session/agentAppearance';
import { NextAgentButton } from '../session/NextAgentButton';
import { ReconnectBanner } from '../session/ReconnectBanner';
import { ChatTimeline } from './ChatTimeline';

interface ChatViewProps {
  hostId: string;
  paneKey: PaneKey;
  onBack?(): void;
  onOpenTerminal(): void;
  onOpenPane(pane: Pane): void;
}

export function ChatView({ hostId, paneKey, onBack, onOpenTerminal, onOpenPane }: ChatViewProps) {
  const pane = usePane(hostId, paneKey);
  const outgoing = useOutgoingMessages(hostId, paneKey);
  const insets = useSafeAreaInsets();

  return (
    // The offset is the view's distance from the top, less the inset that the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top - insets.bottom}
      style={styles.view}
    >
      <Header
        title={pane?.title ?? 'Closed pane'}
        subtitle={pane && `${getProgramName(pane)} · ${pane.locationLabel}`}
        onBack={onBack}
      >
        <NextAgentButton paneKey={paneKey} onOpenPane={onOpenPane} />
        {pane && (
          <IconButton icon="terminal" accessibilityLabel="Open terminal" onPress={onOpenTerminal} />
        )}
      </Header>
      <ReconnectBanner hostId={hostId} />
      <View style={styles.timeline}>
        <ChatTimeline
          hostId={hostId}
          paneKey={paneKey}
          outgoingMessages={outgoing.messages}
          onRetryMessage={outgoing.retryMessage}
          onEditMessage={outgoing.editMessage}
          onMessageDelivered={outgoing.removeMessage}
          onOpenTerminal={onOpenTerminal}
        />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        {pane?.prompt && (
          <PromptDock pane={{ ...pane, prompt: pane.prompt }} onOpenTerminal={onOpenTerminal} />
        )}
        {pane?.isMenuOpen && <MenuNotice onOpenTerminal={onOpenTerminal} />}
        <Composer hostId={hostId} paneKey={paneKey} onSend={outgoing.sendDraft} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  timeline: { flexGrow: 1, flexBasis: '18%', flexShrink: 0 },
  footer: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
