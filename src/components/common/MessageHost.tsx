import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows the messages of `showSuccessMessage` and `showErrorMessage`. */
export function MessageHost() {
  const isMotionReduced = useReducedMotion();
  return <FlashMessage position="top" animated={!isMotionReduced} MessageComponent={Message} />;
}

function Message({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <View role="alert" style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? colors.redText : colors.green}
        />
        <View style={styles.texts}>
          <Text variant="strong">{message.message}</Text>
          {message.description ? <Text variant="caption">{message.description}</Text> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg },
  message: {
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  texts: { flex: 1 },
});
