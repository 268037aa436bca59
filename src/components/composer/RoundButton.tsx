import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const DIAMETER = 34;

interface RoundButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function RoundButton({
  icon,
  accessibilityLabel,
  isPrimary = false,
  isDisabled,
  onPress,
}: RoundButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, isPrimary && !isDisabled && styles.primary]}>
        <Icon name={icon} size={isPrimary ? 19 : 14} color={colors.textOnFill} />
      </View>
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
