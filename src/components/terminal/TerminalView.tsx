import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTerminalClipboard } from '../../hooks/useTerminalClipboard';
import { useTerminalController } from '../../hooks/useTerminalController';
import { useTerminalPane } from '../../hooks/useTerminalPane';
import type { PaneKey } from '../../types/pane';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { ReconnectBanner } from '../session/ReconnectBanner';
import { KeyboardButton } from './KeyboardButton';
import { KeyboardSpacer } from './KeyboardSpacer';
import { KeyRow } from './KeyRow';
import { PaneSwitcherSheet } from './PaneSwitcherSheet';
import { RenamePaneDialog } from './RenamePaneDialog';
import { TerminalAppearanceControls } from './TerminalAppearanceControls';
import { TerminalMenuSheet } from './TerminalMenuSheet';
import { TerminalStatusView } from './TerminalStatusView';
import { TerminalSurface } from './TerminalSurface';

type OverlayName = 'switcher' | 'appearance' | 'menu' | 'rename';

interface TerminalViewProps {
  hostId: string;
  /** Undefined for a plain shell. */
  paneKey?: PaneKey;
  /** The terminal is attached only while this is true. */
  isFocused: boolean;
  onBack?(): void;
  onOpenChat(paneKey: PaneKey): void;
  onSwitchPane(paneKey: PaneKey): void;
  /** Called after the user has closed the pane from the menu. */
  onPaneClosed(): void;
}

/** A full terminal on one pane. It must reach the bottom of the window. */
export function TerminalView(props: TerminalViewProps) {
  return <PaneTerminal key={props.paneKey ?? props.hostId} {...props} />;
}

function PaneTerminal(props: TerminalViewProps) {
  const { hostId, paneKey, isFocused, onBack, onOpenChat, onSwitchPane, onPaneClosed } = props;
  const controller = useTerminalController(hostId, paneKey, isFocused);
  const status = useStore(controller.session.store, (state) => state.status);
  const { pane, lastKnownPane, renamePane, closePane } = useTerminalPane(hostId, paneKey);
  const { pasteText } = useTerminalClipboard(controller);
  const [overlayName, setOverlayName] = useState<OverlayName>();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // In a short window, the header and the keyboard together would leave only a few rows.
  const isWindowShort = useIsShortWindow();

  const isPlainShell = paneKey === undefined;
  const isAttached = status === 'attached';
  const isHeaderHidden = isWindowShort && isKeyboardVisible;
  const title = isPlainShell ? 'Shell' : (lastKnownPane?.title ?? 'Terminal');
  const keyboardButton = <KeyboardButton controller={controller} isDisabled={!isAttached} />;
  const closeOverlay = () => setOverlayName(undefined);

  function openOverlay(name: OverlayName) {
    controller.setInputFocused(false);
    setOverlayName(name);
  }

  return (
    <View style={styles.container}>
      {!isHeaderHidden && (
        <Header title={title} subtitle={lastKnownPane?.locationLabel} onBack={onBack}>
          {keyboardButton}
          {!isPlainShell && (
            <IconButton
              icon="grid"
              accessibilityLabel="Switch pane"
              onPress={() => openOverlay('switcher')}
            />
          )}
          <IconButton
            icon="type"
            accessibilityLabel="Theme and size"
            onPress={() => openOverlay('appearance')}
          />
          <IconButton
            icon="more-vertical"
            accessibilityLabel="More actions"
            onPress={() => openOverlay('menu')}
          />
        </Header>
      )}
      <ReconnectBanner hostId={hostId} />
      <View style={styles.container}>
        <TerminalSurface controller={controller} />
        {status !== 'attached' && status !== 'reconnecting' && (
          <TerminalStatusView
            hostId={hostId}
            status={status}
            isPlainShell={isPlainShell}
            onAttachAgain={() => controller.session.attachAgain()}
            onOpenSwitcher={() => openOverlay('switcher')}
          />
        )}
      </View>
      <KeyRow controller={controller} isDisabled={!isAttached}>
        {isHeaderHidden && keyboardButton}
      </KeyRow>
      <KeyboardSpacer />

      {overlayName === 'switcher' && (
        <PaneSwitcherSheet
          hostId={hostId}
          currentPane={lastKnownPane}
          isAttached={isAttached}
          onSwitchPane={onSwitchPane}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'appearance' && (
        <Sheet title="Theme and size" isDimmed={false} onClose={closeOverlay}>
          <TerminalAppearanceControls />
        </Sheet>
      )}
      {overlayName === 'menu' && (
        <TerminalMenuSheet
          title={title}
          pane={pane}
          canPaste={isAttached}
          onPaste={() => void pasteText()}
          onOpenChat={({ key }) => onOpenChat(key)}
          onRename={() => setOverlayName('rename')}
          onClosePane={() => void closePane(onPaneClosed)}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'rename' && (
        <RenamePaneDialog initialTitle={title} onRename={renamePane} onClose={closeOverlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
