import { StyleSheet, View } from 'react-native';

import { useHostSession } from '../../hooks/useHostSession';
import { useIsReplyEnabled } from '../../hooks/useIsReplyEnabled';
import { isSupportedAgent, getAgentDefinition } from '../../services/agents/agentRegistry';
import { applyOpacity, colors, MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import type { Pane } from '../../types/pane';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { showReplyResult } from '../prompt/showReplyResult';

export function ModeButton({ pane }: { pane: Pane }) {
  const { replies } = useHostSession(pane.hostId);
  const isReplyEnabled = useIsReplyEnabled(pane);
  if (!isSupportedAgent(pane.agent) || !getAgentDefinition(pane.agent).hasModeButton) return null;

  const isBypass = pane.mode === 'Bypass';
  return (
    <Touchable
      accessibilityLabel={`Mode: ${pane.mode ?? 'unknown'}`}
      accessibilityHint="Switches to the next mode"
      disabled={!isReplyEnabled || !pane.hasInputBox || pane.prompt !== undefined}
      onPress={() => void replies.cycleMode(pane.key).then(showReplyResult)}
      style={styles.target}
    >
      <View style={[styles.pill, isBypass && styles.bypass]}>
        <Icon
          name={isBypass ? 'alert-triangle' : 'repeat'}
          size={13}
          color={isBypass ? colors.redText : colors.textSecondary}
        />
        <Text
          variant="label"
          color={isBypass ? colors.redText : colors.text}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.label}
        >
          {pane.mode ?? '—'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  bypass: { backgroundColor: applyOpacity(colors.red, 0.12) },
  label: { fontWeight: '600' },
});
