import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';

const DIAMETER = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = DIAMETER + 2 * spacing.xl;

export function AddHostButton({ onPress }: { onPress(): void }) {
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon="plus"
      size={26}
      color={colors.textOnFill}
      accessibilityLabel="Add host"
      onPress={onPress}
      style={[styles.button, { right: insets.right + spacing.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: spacing.xl,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.blueFill,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
});
