import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useBlockedPanes } from '../../hooks/useBlockedPanes';
import { useStores } from '../../hooks/useStores';
import { colors, spacing } from '../../theme';
import type { Pane } from '../../types/pane';
import { Columns } from '../common/Columns';
import { SectionTitle } from '../common/SectionTitle';
import { BlockedAgentCard } from './BlockedAgentCard';

const ENTERING_ANIMATION = FadeIn.duration(180);

interface BlockedAgentListProps {
  hostIds: string[];
  /** True on Hosts, where each card names its host and the list has the whole window's width. */
  spansHosts?: boolean;
  onOpenPane(pane: Pane): void;
}

/** The "Needs you" section, without horizontal padding. Renders nothing if no agent is blocked. */
export function BlockedAgentList({ hostIds, spansHosts, onOpenPane }: BlockedAgentListProps) {
  const panes = useBlockedPanes(hostIds);
  const hosts = useStore(useStores().hostStore, (state) => state.hosts);
  if (panes.length === 0) return null;

  const promptIds = panes.map(({ prompt }) => prompt.id);
  return (
    <View>
      <SectionTitle title="Needs you" color={colors.amber} count={panes.length} />
      <Columns rowGap={spacing.sm} isSingle={!spansHosts}>
        {panes.map((pane, index) => (
          <Animated.View key={pane.key} entering={ENTERING_ANIMATION} style={styles.cell}>
            <BlockedAgentCard
              pane={pane}
              hostName={spansHosts ? hosts.find(({ id }) => id === pane.hostId)?.name : undefined}
              layoutKey={promptIds.slice(0, index).join()}
              onOpenPane={onOpenPane}
            />
          </Animated.View>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
});
