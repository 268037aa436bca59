import { useMemo, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHostSession } from '../../hooks/useHostSession';
import { colors, spacing } from '../../theme';
import type { Pane, PaneKey } from '../../types/pane';
import type { MultiplexerSection } from '../../types/session';
import { Button } from '../common/Button';
import { SectionTitle } from '../common/SectionTitle';
import { StateView } from '../common/StateView';
import { BlockedAgentList } from './BlockedAgentList';
import { buildTreeRows, type TreeRow } from './buildTreeRows';
import { describeProblem } from './describeProblem';
import { EmptySection } from './EmptySection';
import { GroupRow, LoadingRow, SubgroupRow, TreePaneRow } from './TreeGroupRows';
import { TreeNotice } from './TreeNotice';

const INITIAL_ROW_COUNT = 30;

export interface SessionTreeActions {
  /** The pane that is open beside the tree. */
  selectedPaneKey?: PaneKey;
  onOpenPane(pane: Pane): void;
  /** Without `paneKey`, opens a plain shell. */
  onOpenTerminal(paneKey?: PaneKey): void;
}

interface SessionTreeProps extends SessionTreeActions {
  hostId: string;
  sections: MultiplexerSection[];
}

export function SessionTree(props: SessionTreeProps) {
  const { hostId, sections, selectedPaneKey, onOpenPane, onOpenTerminal } = props;
  const session = useHostSession(hostId);
  const insets = useSafeAreaInsets();
  const [collapsedKeys, setCollapsedKeys] = useState<string[]>([]);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = useMemo(() => buildTreeRows(sections, collapsedKeys), [sections, collapsedKeys]);

  async function refreshTree() {
    setIsRefreshing(true);
    await session.refresh();
    setIsRefreshing(false);
  }

  function toggleGroup(key: string) {
    setCollapsedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  function renderRow({ key, ...row }: TreeRow) {
    switch (row.type) {
      case 'section':
        return <SectionTitle title={row.kind} />;
      case 'loading':
        return <LoadingRow />;
      case 'problem': {
        const isError = row.problem.code !== 'notRunning';
        const icon = isError ? 'alert-triangle' : 'power';
        return (
          <TreeNotice icon={icon} isError={isError} {...describeProblem(row.kind, row.problem)} />
        );
      }
      case 'empty':
        return <EmptySection hostId={hostId} kind={row.kind} onOpenTerminal={onOpenTerminal} />;
      case 'group':
        return <GroupRow {...row} onToggle={() => toggleGroup(key)} />;
      case 'subgroup':
        return <SubgroupRow name={row.name} />;
      case 'pane':
        return (
          <TreePaneRow
            hostId={hostId}
            paneKey={row.paneKey}
            isLast={row.isLast}
            isSelected={row.paneKey === selectedPaneKey}
            onPress={onOpenPane}
          />
        );
    }
  }

  return (
    <FlatList
      testID="session-tree"
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      ListHeaderComponent={<BlockedAgentList hostIds={[hostId]} onOpenPane={onOpenPane} />}
      ListEmptyComponent={
        <StateView
          icon="terminal"
          title="herdr or tmux not found on this host"
          message="Install either one and start your agents in it, then pull down to look again."
        >
          <Button icon="terminal" label="Open a shell" onPress={() => onOpenTerminal()} />
        </StateView>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshTree()}
          tintColor={colors.textSecondary}
          colors={[colors.blueText]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
