import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { colors, spacing } from '../../theme';
import type { Host } from '../../types/host';
import { ADD_BUTTON_CLEARANCE } from './AddHostButton';
import { HostCard } from './HostCard';
import { HostSwipeActions, SWIPE_ACTIONS_WIDTH } from './HostSwipeActions';

const CELL_PADDING = 5;
/** The library's 2 pt would turn a slightly unsteady tap or long press into a swipe. */
const SWIPE_THRESHOLD = 10;

type HostAction = (host: Host) => void;

interface HostListProps {
  hosts: Host[];
  /** Must not change while the list is mounted, which a FlatList does not support. */
  columnCount: number;
  header: ReactElement;
  onOpen: HostAction;
  onShowMenu: HostAction;
  onEdit: HostAction;
  onDelete: HostAction;
}

export function HostList({
  hosts,
  columnCount,
  header,
  onOpen,
  onShowMenu,
  onEdit,
  onDelete,
}: HostListProps) {
  const listRef = useRef<SwipeListView<Host>>(null);
  const [swipedHostId, setSwipedHostId] = useState<string>();

  function runAction(action: HostAction | undefined, host: Host) {
    listRef.current?.closeAllOpenRows();
    setSwipedHostId(undefined);
    action?.(host);
  }

  return (
    <SwipeListView<Host>
      ref={listRef}
      data={hosts}
      keyExtractor={(host) => host.id}
      numColumns={columnCount}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      swipeRowStyle={[styles.row, { width: `${100 / columnCount}%` }]}
      rightOpenValue={-SWIPE_ACTIONS_WIDTH}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      swipeToOpenPercent={30}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      onRowOpen={(hostId) => setSwipedHostId(hostId)}
      onRowClose={(hostId) => setSwipedHostId((id) => (id === hostId ? undefined : id))}
      renderItem={({ item: host, index }) => (
        <View style={styles.frontCell}>
          <HostCard
            host={host}
            colorIndex={index}
            // A tap on a swiped row only closes it.
            onOpen={() => runAction(host.id === swipedHostId ? undefined : onOpen, host)}
            onShowMenu={() => runAction(onShowMenu, host)}
            onEdit={() => runAction(onEdit, host)}
            onDelete={() => runAction(onDelete, host)}
          />
        </View>
      )}
      renderHiddenItem={({ item: host }) => (
        <View aria-hidden={host.id !== swipedHostId} style={styles.backCell}>
          <HostSwipeActions
            hostName={host.name}
            onEdit={() => runAction(onEdit, host)}
            onDelete={() => runAction(onDelete, host)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: ADD_BUTTON_CLEARANCE },
  header: { paddingHorizontal: CELL_PADDING },
  row: { overflow: 'hidden' },
  // Opaque, so that the actions do not show through a pressed card.
  frontCell: { padding: CELL_PADDING, backgroundColor: colors.background },
  backCell: { flex: 1, padding: CELL_PADDING },
});
