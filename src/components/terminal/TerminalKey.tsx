import { StyleSheet, View } from 'react-native';

import { colors, fonts, fontSizes, radii, sizes } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface TerminalKeyProps extends Omit<TouchableProps, 'children' | 'style'> {
  legend: { text: string } | { icon: IconName };
  /** Defined for a modifier, which draws as one solid key while it is armed. */
  isArmed?: boolean;
}

/** One key of the key row. Its touch target includes the gaps around it. */
export function TerminalKey({ legend, isArmed, ...props }: TerminalKeyProps) {
  const isWord = 'text' in legend && legend.text.length > 1;
  const color = isArmed ? colors.background : colors.text;
  return (
    <Touchable
      {...props}
      role={isArmed === undefined ? 'button' : 'switch'}
      aria-checked={isArmed}
      style={[styles.target, isWord && styles.wideTarget]}
    >
      <View style={[styles.key, isArmed && styles.armedKey]}>
        {'icon' in legend ? (
          <Icon name={legend.icon} size={16} color={color} />
        ) : (
          <Text color={color} allowFontScaling={false} style={[styles.text, isWord && styles.word]}>
            {legend.text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget, paddingHorizontal: 1.5, paddingVertical: 3 },
  wideTarget: { flex: 1.45 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
    backgroundColor: colors.raised,
  },
  armedKey: { backgroundColor: colors.text },
  text: { fontFamily: fonts.monoBold, fontSize: fontSizes.md },
  word: { fontSize: 12 },
});
