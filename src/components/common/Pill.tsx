import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { applyOpacity, fonts, MAX_CHROME_FONT_SCALE, radii, spacing } from '../../theme';
import { Text } from './Text';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: '700ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface PillProps {
  label: string;
  color: string;
  hasDot?: boolean;
  isPulsing?: boolean;
}

export function Pill({ label, color, hasDot = true, isPulsing = false }: PillProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.pill, { borderColor: applyOpacity(color, 0.45) }]}>
      {hasDot && (
        <Animated.View
          style={[
            styles.dot,
            { backgroundColor: color },
            isPulsing && !isMotionReduced && PULSE_ANIMATION,
          ]}
        />
      )}
      <Text
        variant="codeCaption"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { fontFamily: fonts.monoBold },
});
