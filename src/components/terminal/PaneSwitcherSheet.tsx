import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useHostSession } from '../../hooks/useHostSession';
import { useSessionState } from '../../hooks/useSessionState';
import { listSwitcherPanes } from '../../services/terminal/listSwitcherPanes';
import { colors } from '../../theme';
import type { Pane, PaneKey } from '../../types/pane';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { PaneRow } from '../session/PaneRow';
import { showPaneActionError } from './showPaneActionError';

interface PaneSwitcherSheetProps {
  hostId: string;
  /** The pane of the terminal behind the sheet, which may have closed. */
  currentPane: Pane | undefined;
  isAttached: boolean;
  onSwitchPane(paneKey: PaneKey): void;
  onClose(): void;
}

export function PaneSwitcherSheet({
  hostId,
  currentPane,
  isAttached,
  onSwitchPane,
  onClose,
}: PaneSwitcherSheetProps) {
  const hostSession = useHostSession(hostId);
  const sessionState = useSessionState(hostId, (state) => state);
  const [isCreating, setIsCreating] = useState(false);
  const { panes, isContainerClosed } = listSwitcherPanes(sessionState, currentPane);
  const paneToSplit = panes.find(({ key }) => key === currentPane?.key) ?? panes[0];

  function selectPane(paneKey: PaneKey) {
    onClose();
    if (paneKey !== currentPane?.key) onSwitchPane(paneKey);
  }

  async function createPane(paneKey: PaneKey) {
    setIsCreating(true);
    try {
      selectPane(await hostSession.createPane(paneKey));
    } catch (error) {
      setIsCreating(false);
      showPaneActionError('Could not open a new pane', error);
    }
  }

  return (
    <Sheet
      title="Panes"
      subtitle={isContainerClosed ? 'All panes on this host' : currentPane?.locationLabel}
      onClose={onClose}
    >
      {panes.length === 0 ? (
        <Text variant="secondary">No pane is left. Go back to start a new session.</Text>
      ) : (
        <Card isPadded={false} style={styles.card}>
          {panes.map((pane, index) => (
            <Fragment key={pane.key}>
              {index > 0 && <Divider />}
              <PaneRow
                pane={pane}
                isAttached={isAttached && pane.key === currentPane?.key}
                onPress={() => selectPane(pane.key)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {!isContainerClosed && paneToSplit && (
        <Button
          label="New pane"
          icon="plus"
          isBusy={isCreating}
          onPress={() => void createPane(paneToSplit.key)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.raised },
});
