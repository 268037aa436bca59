import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { TerminalController } from '../../services/terminal/TerminalController';
import { colors, sizes } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const KEY_DOT_COUNT = 4;

interface KeyboardButtonProps {
  controller: TerminalController;
  isDisabled: boolean;
}

/** Shows or hides the keyboard. Its icon is drawn here because Feather has no keyboard. */
export function KeyboardButton({ controller, isDisabled }: KeyboardButtonProps) {
  const isInputFocused = useStore(controller.store, (state) => state.isInputFocused);
  return (
    <Touchable
      accessibilityLabel={isInputFocused ? 'Hide keyboard' : 'Show keyboard'}
      disabled={isDisabled && !isInputFocused}
      onPress={() => controller.setInputFocused(!isInputFocused)}
      style={styles.button}
    >
      <View style={styles.keyboard}>
        <View style={styles.dots}>
          {Array.from({ length: KEY_DOT_COUNT }, (_, index) => (
            <View key={index} style={styles.dot} />
          ))}
        </View>
        <View style={styles.spaceBar} />
      </View>
      {isInputFocused && (
        <View style={styles.chevron}>
          <Icon name="chevron-down" size={12} color={colors.text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  keyboard: {
    width: 22,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2.5,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 2, height: 2, borderRadius: 1, backgroundColor: colors.text },
  spaceBar: { width: 10, height: 1.5, borderRadius: 1, backgroundColor: colors.text },
  chevron: { position: 'absolute', bottom: 2 },
});
