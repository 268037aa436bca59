import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TERMINAL_THEMES } from '../../constants/terminalThemes';
import terminalPage from '../../generated/terminal.json';
import { useDependencies } from '../../hooks/useDependencies';
import { useStores } from '../../hooks/useStores';
import { useTerminalClipboard } from '../../hooks/useTerminalClipboard';
import type { TerminalController } from '../../services/terminal/TerminalController';
import { radii, spacing } from '../../theme';
import type { TerminalHostHandle } from '../../types/terminalHost';
import { Button } from '../common/Button';
import { showErrorMessage } from '../common/showMessage';
import { showStorageError } from '../storage/showStorageError';

/** The terminal page, with a Copy button while text is selected. */
export function TerminalSurface({ controller }: { controller: TerminalController }) {
  const { TerminalHost } = useDependencies();
  const { settings, updateSettings } = useStore(useStores().settingsStore);
  const hasSelection = useStore(controller.store, (state) => state.selectedText !== '');
  const { copySelection } = useTerminalClipboard(controller);
  const backgroundColor = TERMINAL_THEMES[settings.theme].palette.background;
  const setHost = useCallback(
    (host: TerminalHostHandle | null) => controller.setHost(host),
    [controller],
  );

  function handleMessage(json: string) {
    const request = controller.handleMessage(json);
    if (!request) return;
    switch (request.type) {
      case 'pinch':
        return void updateSettings({ fontSize: request.fontSize }).catch(showStorageError);
      case 'copyRequested':
        return void copySelection();
      case 'pasteRefused':
        return showErrorMessage(
          'The text is too long to paste',
          'Paste at most 100,000 characters at a time.',
        );
    }
  }

  return (
    <View style={[styles.surface, { backgroundColor }]}>
      <TerminalHost
        ref={setHost}
        html={terminalPage.html}
        backgroundColor={backgroundColor}
        onMessage={handleMessage}
      />
      {hasSelection && (
        <Button label="Copy" icon="copy" onPress={() => void copySelection()} style={styles.copy} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  copy: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.4)',
  },
});
