import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useChatScroll } from '../../hooks/useChatScroll';
import { colors, sizes, spacing } from '../../theme';
import type { AgentStatus } from '../../types/agent';
import type { TranscriptContent } from '../../types/chat';
import { IconButton } from '../common/IconButton';
import { OlderMessagesHeader } from './OlderMessagesHeader';
import { TimelineCell } from './TimelineCell';
import type { OutgoingActions } from './messages/OutgoingBubble';
import type { TimelineRow } from './timelineRows';

/** Fewer rows may not fill the screen. */
const MIN_ROW_COUNT = 15;
const RECENT_ROW_COUNT = 3;
/** FlashList opens at the top of its last row, which is the bottom only if that row is small. */
const END_ROW: TimelineRow = { type: 'end', key: 'end' };
const POSITION_OPTIONS = { startRenderingFromBottom: true };

interface TimelineListProps extends OutgoingActions {
  rows: TimelineRow[];
  agentStatus: AgentStatus;
  olderMessages: TranscriptContent['olderMessages'];
  onLoadOlderMessages(): void;
}

export function TimelineList({
  rows,
  olderMessages,
  onLoadOlderMessages,
  ...cellProps
}: TimelineListProps) {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const { isAtBottom, scrollToBottom, holdPosition, scrollProps } = useChatScroll(listRef);
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);

  const toggleRow = useCallback(
    (key: string) => {
      if (!isRecentToolRow(listRef.current?.props.data ?? [], key)) holdPosition();
      setExpandedKeys((keys) =>
        keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
      );
    },
    [holdPosition],
  );

  const sendingKey = rows.findLast(
    (row) => row.type === 'outgoing' && row.message.deliveryState === 'sending',
  )?.key;
  useEffect(() => {
    if (sendingKey !== undefined) scrollToBottom();
  }, [sendingKey, scrollToBottom]);

  // The list is also at its start for a moment before its first scroll to the bottom.
  const shouldLoadAtStart =
    olderMessages === 'available' && (!isAtBottom || rows.length < MIN_ROW_COUNT);

  return (
    <View style={styles.container}>
      <FlashList
        {...scrollProps}
        ref={listRef}
        testID="chat-timeline"
        data={[...rows, END_ROW]}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <TimelineCell
            {...cellProps}
            row={item}
            isExpanded={expandedKeys.includes(item.key)}
            onToggleRow={toggleRow}
          />
        )}
        ListHeaderComponent={
          <OlderMessagesHeader state={olderMessages} onLoad={onLoadOlderMessages} />
        }
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={shouldLoadAtStart ? onLoadOlderMessages : undefined}
        onStartReachedThreshold={1}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      />
      {!isAtBottom && (
        <IconButton
          isFilled
          icon="arrow-down"
          accessibilityLabel="Jump to latest message"
          onPress={scrollToBottom}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

/** The output of such a row would open below the screen if the list stayed where it is. */
function isRecentToolRow(rows: readonly TimelineRow[], key: string): boolean {
  const row = rows.slice(-RECENT_ROW_COUNT).find((other) => other.key === key);
  return row?.type === 'message' && row.message.role === 'tool' && row.message.category !== 'plan';
}

function getRowKey(row: TimelineRow): string {
  return row.key;
}

function getRowType(row: TimelineRow): string {
  return row.type === 'message' ? row.message.role : row.type;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
