import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../constants/limits';
import { useStores } from '../../hooks/useStores';
import { fonts, fontSizes, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import { TERMINAL_THEME_NAMES, type Settings } from '../../types/settings';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { showStorageError } from '../storage/showStorageError';
import { ThemeSwatch } from './ThemeSwatch';

/** The theme swatches and the size stepper. A change applies at once and is stored. */
export function TerminalAppearanceControls() {
  const { settings, updateSettings } = useStore(useStores().settingsStore);
  const { theme, fontSize } = settings;

  function applyChanges(changes: Partial<Settings>) {
    updateSettings(changes).catch(showStorageError);
  }

  return (
    <View style={styles.controls}>
      <View role="radiogroup" accessibilityLabel="Terminal theme" style={styles.swatches}>
        {TERMINAL_THEME_NAMES.map((themeName) => (
          <ThemeSwatch
            key={themeName}
            themeName={themeName}
            isSelected={themeName === theme}
            onPress={() => applyChanges({ theme: themeName })}
          />
        ))}
      </View>
      <View style={styles.stepper}>
        <Text style={styles.label}>Type size</Text>
        <IconButton
          icon="minus"
          size={18}
          accessibilityLabel="Decrease type size"
          isFilled
          isDisabled={fontSize <= MIN_FONT_SIZE}
          onPress={() => applyChanges({ fontSize: fontSize - 1 })}
        />
        <View aria-live="polite">
          <Text
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.value}
          >{`${fontSize} pt`}</Text>
        </View>
        <IconButton
          icon="plus"
          size={18}
          accessibilityLabel="Increase type size"
          isFilled
          isDisabled={fontSize >= MAX_FONT_SIZE}
          onPress={() => applyChanges({ fontSize: fontSize + 1 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  swatches: { flexDirection: 'row', gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  value: { fontFamily: fonts.monoBold, fontSize: fontSizes.md },
});
