import { StyleSheet, View } from 'react-native';

import { TERMINAL_THEMES } from '../../constants/terminalThemes';
import { colors, MAX_CHROME_FONT_SCALE, radii } from '../../theme';
import type { TerminalThemeName } from '../../types/settings';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ThemeSwatchProps {
  themeName: TerminalThemeName;
  isSelected: boolean;
  onPress(): void;
}

export function ThemeSwatch({ themeName, isSelected, onPress }: ThemeSwatchProps) {
  const { label, palette } = TERMINAL_THEMES[themeName];
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.sample, { backgroundColor: palette.background }]}>
          <Text variant="code" color={palette.foreground} allowFontScaling={false}>
            $ ls
          </Text>
        </View>
      </View>
      <Text
        variant="footnote"
        color={isSelected ? colors.text : colors.textSecondary}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const RING_WIDTH = 2;
/** Keeps the ring apart from a light sample. */
const RING_GAP = 2;

const styles = StyleSheet.create({
  swatch: { flex: 1, gap: 6 },
  ring: {
    padding: RING_GAP,
    borderRadius: radii.control,
    borderWidth: RING_WIDTH,
    borderColor: colors.border,
  },
  selectedRing: { borderColor: colors.blueText },
  sample: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - RING_WIDTH - RING_GAP,
  },
  // The longest labels are slightly wider than a swatch.
  label: { marginHorizontal: -3, textAlign: 'center' },
});
