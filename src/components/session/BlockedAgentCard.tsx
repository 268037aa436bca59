import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { applyOpacity, colors, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import type { BlockedPane, Pane } from '../../types/pane';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describePrompt } from '../prompt/describePrompt';
import { PromptControls } from '../prompt/PromptControls';
import { PromptSummary } from '../prompt/PromptSummary';
import { getProgramName } from './agentAppearance';
import { AgentIcon } from './AgentIcon';
import { formatAge } from './formatAge';

const AGE_UPDATE_INTERVAL_MS = 5_000;

interface BlockedAgentCardProps {
  pane: BlockedPane;
  hostName?: string;
  /** Changes whenever the card may have moved. */
  layoutKey: string;
  onOpenPane(pane: Pane): void;
}

export const BlockedAgentCard = memo(function BlockedAgentCard({
  pane,
  hostName,
  layoutKey,
  onOpenPane,
}: BlockedAgentCardProps) {
  const { prompt } = pane;
  const age = formatAge(prompt.detectedAt, useNow(AGE_UPDATE_INTERVAL_MS));
  const request = `${getProgramName(pane)} ${describePrompt(prompt).request}`;
  return (
    <Card testID="blocked-agent-card" style={styles.card}>
      <Touchable
        accessibilityLabel={[hostName, pane.locationLabel, request, prompt.text, prompt.detail]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint="Opens the agent"
        onPress={() => onOpenPane(pane)}
        style={styles.summary}
      >
        <View style={styles.header}>
          <AgentIcon agent={pane.agent} />
          <View style={styles.titles}>
            {hostName !== undefined && (
              <Text variant="codeCaption" color={colors.blueText} numberOfLines={1}>
                {hostName}
              </Text>
            )}
            <View style={styles.titleLine}>
              <Text variant="strong" numberOfLines={2} style={styles.titles}>
                {pane.locationLabel}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                {age}
              </Text>
            </View>
            <Text variant="caption">{request}</Text>
          </View>
        </View>
        <PromptSummary prompt={prompt} />
      </Touchable>
      <PromptControls
        isCompact
        pane={pane}
        layoutKey={layoutKey}
        onOpenTerminal={() => onOpenPane(pane)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, borderColor: applyOpacity(colors.amber, 0.4) },
  summary: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
