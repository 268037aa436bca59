import { StyleSheet } from 'react-native';

import { isSupportedAgent } from '../../services/agents/agentRegistry';
import { colors } from '../../theme';
import type { Pane } from '../../types/pane';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface TerminalMenuSheetProps {
  title: string;
  /** Undefined for a plain shell and for a pane that has closed. */
  pane: Pane | undefined;
  canPaste: boolean;
  onPaste(): void;
  onOpenChat(pane: Pane): void;
  onRename(): void;
  onClosePane(): void;
  onClose(): void;
}

export function TerminalMenuSheet(props: TerminalMenuSheetProps) {
  const { title, pane, canPaste, onPaste, onOpenChat, onRename, onClosePane, onClose } = props;

  function selectAction(runAction: () => void) {
    onClose();
    runAction();
  }

  return (
    <Sheet title={title} subtitle={pane?.locationLabel} onClose={onClose}>
      <Card isPadded={false} style={styles.card}>
        {pane && isSupportedAgent(pane.agent) && (
          <>
            <ListRow
              icon="message-square"
              label="Open chat"
              onPress={() => selectAction(() => onOpenChat(pane))}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="clipboard"
          label="Paste"
          isDisabled={!canPaste}
          onPress={() => selectAction(onPaste)}
        />
        {pane && (
          <>
            <Divider />
            <ListRow icon="edit-2" label="Rename pane" onPress={() => selectAction(onRename)} />
            <Divider />
            <ListRow
              icon="x-square"
              label="Close pane"
              color={colors.redText}
              onPress={() => selectAction(onClosePane)}
            />
          </>
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.raised },
});
