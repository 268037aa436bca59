import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '../../theme';
import { Icon, type IconName } from './Icon';

const DIAMETER = 80;

interface RingedIconProps {
  icon: IconName;
  isError?: boolean;
}

export function RingedIcon({ icon, isError = false }: RingedIconProps) {
  return (
    <View style={[styles.ring, isError && styles.errorRing]}>
      <Icon name={icon} size={32} color={isError ? colors.redText : colors.blueText} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  errorRing: {
    borderColor: applyOpacity(colors.red, 0.5),
    backgroundColor: applyOpacity(colors.red, 0.12),
  },
});
