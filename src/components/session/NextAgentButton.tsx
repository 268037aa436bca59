import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useBlockedPanes } from '../../hooks/useBlockedPanes';
import { useStores } from '../../hooks/useStores';
import { colors, sizes, spacing } from '../../theme';
import type { Pane, PaneKey } from '../../types/pane';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

interface NextAgentButtonProps {
  paneKey: PaneKey;
  onOpenPane(pane: Pane): void;
}

/** Steps through the other blocked agents of every connected host, oldest first. */
export function NextAgentButton({ paneKey, onOpenPane }: NextAgentButtonProps) {
  const hosts = useStore(useStores().hostStore, (state) => state.hosts);
  const panes = useBlockedPanes(hosts.map(({ id }) => id));
  const currentIndex = panes.findIndex(({ key }) => key === paneKey);
  const nextPane = panes[(currentIndex + 1) % panes.length];
  if (!nextPane || nextPane.key === paneKey) return null;

  const otherCount = currentIndex === -1 ? panes.length : panes.length - 1;
  return (
    <Touchable
      accessibilityLabel={`Next, ${otherCount} more waiting`}
      onPress={() => onOpenPane(nextPane)}
      style={styles.button}
    >
      <Pill label={`Next ${otherCount}`} color={colors.amber} hasDot={false} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
