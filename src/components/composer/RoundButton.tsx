import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../theme';
import { Touchable } from '../common/Touchable';

const DIAMETER = 34;

interface RoundButtonProps {
  accessibilityLabel: string;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress(): void;
  children: ReactNode;
}

export function RoundButton({
  accessibilityLabel,
  isPrimary = false,
  isDisabled,
  onPress,
  children,
}: RoundButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, isPrimary && !isDisabled && styles.primary]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.border,
  },
  primary: { backgroundColor: colors.blueFill },
});
