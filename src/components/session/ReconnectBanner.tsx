import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useHostSession } from '../../hooks/useHostSession';
import { useSessionState } from '../../hooks/useSessionState';
import { applyOpacity, colors, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { describeFailure } from './describeFailure';

/** Sits under a header while the content below it is out of date. */
export function ReconnectBanner({ hostId }: { hostId: string }) {
  const { connection } = useHostSession(hostId);
  const connState = useSessionState(hostId, (state) => state.connState);
  const failure = useSessionState(hostId, (state) => state.failure);
  if (connState === 'connected' || connState === 'closed') return null;

  if (failure) {
    return (
      <View aria-live="polite" style={[styles.banner, styles.failed]}>
        <Icon name="alert-circle" size={15} color={colors.redText} />
        <Text
          variant="label"
          color={colors.redText}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.text}
        >
          {describeFailure(failure).title}
        </Text>
        <Button
          variant="plain"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          label="Try again"
          onPress={() => connection.connect()}
        />
      </View>
    );
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <ActivityIndicator size="small" color={colors.cyan} style={styles.spinner} />
      <Text
        variant="label"
        color={colors.cyan}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.text}
      >
        Reconnecting… This may be out of date.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: applyOpacity(colors.cyan, 0.1),
  },
  failed: { backgroundColor: applyOpacity(colors.red, 0.1) },
  spinner: { transform: [{ scale: 0.7 }] },
  text: { flex: 1 },
});
