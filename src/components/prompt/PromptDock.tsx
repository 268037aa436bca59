import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, spacing } from '../../theme';
import type { BlockedPane } from '../../types/pane';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { describePrompt } from './describePrompt';
import { PromptControls } from './PromptControls';
import { PromptSummary } from './PromptSummary';

interface PromptDockProps {
  pane: BlockedPane;
  onOpenTerminal(): void;
}

/** The open prompt above a chat's composer. It shrinks and scrolls when space is short. */
export function PromptDock({ pane, onOpenTerminal }: PromptDockProps) {
  const { prompt } = pane;
  const { title, icon } = describePrompt(prompt);
  return (
    <Card testID="prompt-dock" isPadded={false} style={styles.card}>
      <ScrollView
        key={prompt.id}
        contentContainerStyle={styles.content}
        indicatorStyle="white"
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
      >
        <View aria-live="polite" style={styles.header}>
          <Icon name={icon} size={15} color={colors.amber} />
          <Text variant="label" role="heading" color={colors.amber} style={styles.title}>
            {title}
          </Text>
        </View>
        <PromptSummary prompt={prompt} />
        {prompt.description ? (
          <Text variant="caption" numberOfLines={3}>
            {prompt.description}
          </Text>
        ) : null}
        <PromptControls pane={pane} onOpenTerminal={onOpenTerminal} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,

    borderColor: applyOpacity(colors.amber, 0.4),
  },
  content: { gap: 10, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1, fontWeight: '600' },
});
