import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDependencies } from '../../hooks/useDependencies';
import type { TerminalController } from '../../services/terminal/TerminalController';
import { colors, sizes } from '../../theme';
import { RepeatingKey } from './RepeatingKey';
import { TerminalKey } from './TerminalKey';

const SHIFT_TAB_HOLD_MS = 400;

const ARROW_KEYS = [
  { key: 'ArrowLeft', icon: 'arrow-left', label: 'Left arrow' },
  { key: 'ArrowDown', icon: 'arrow-down', label: 'Down arrow' },
  { key: 'ArrowUp', icon: 'arrow-up', label: 'Up arrow' },
  { key: 'ArrowRight', icon: 'arrow-right', label: 'Right arrow' },
] as const;

const CHARACTER_KEYS = [
  { key: '|', label: 'Pipe' },
  { key: '~', label: 'Tilde' },
  { key: '/', label: 'Slash' },
  { key: '-', label: 'Hyphen' },
];

interface KeyRowProps {
  controller: TerminalController;
  isDisabled: boolean;
  /** A control after the last key. */
  children?: ReactNode;
}

/** The keys that a phone's keyboard lacks or hides. */
export function KeyRow({ controller, isDisabled, children }: KeyRowProps) {
  const { deviceControls } = useDependencies();
  const isControlArmed = useStore(controller.store, (state) => state.isControlArmed);

  function toggleControl() {
    if (!isControlArmed) deviceControls.playHaptic('tick');
    controller.toggleControl();
  }

  function pressShiftTab() {
    deviceControls.playHaptic('tick');
    controller.pressKey('Tab', true);
  }

  return (
    <View style={styles.bar}>
      <View role="toolbar" accessibilityLabel="Terminal keys" style={styles.keys}>
        <TerminalKey
          legend={{ text: 'Esc' }}
          accessibilityLabel="Esc"
          disabled={isDisabled}
          onPress={() => controller.pressKey('Escape')}
        />
        <TerminalKey
          legend={{ text: 'Ctrl' }}
          accessibilityLabel="Ctrl"
          accessibilityHint="Applies to the next key"
          isArmed={isControlArmed}
          disabled={isDisabled}
          onPress={toggleControl}
        />
        <TerminalKey
          legend={{ text: 'Tab' }}
          accessibilityLabel="Tab"
          accessibilityActions={[{ name: 'longpress', label: 'Shift-Tab' }]}
          onAccessibilityAction={pressShiftTab}
          disabled={isDisabled}
          delayLongPress={SHIFT_TAB_HOLD_MS}
          onPress={() => controller.pressKey('Tab')}
          onLongPress={pressShiftTab}
        />
        {ARROW_KEYS.map(({ key, icon, label }) => (
          <RepeatingKey
            key={key}
            icon={icon}
            accessibilityLabel={label}
            disabled={isDisabled}
            onKey={() => controller.pressKey(key)}
          />
        ))}
        {CHARACTER_KEYS.map(({ key, label }) => (
          <TerminalKey
            key={key}
            legend={{ text: key }}
            accessibilityLabel={label}
            disabled={isDisabled}
            onPress={() => controller.pressKey(key)}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.raised },
  keys: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    paddingHorizontal: 2,
  },
});
