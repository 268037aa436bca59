import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import type { PromptOption } from '../../types/agent';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface OptionChipProps {
  option: PromptOption;
  /** Defined for a checkbox. */
  isChecked?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** A full-width option, with its whole label and description. */
export function OptionChip({ option, isChecked, isDisabled, onPress }: OptionChipProps) {
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      accessibilityLabel={option.label}
      accessibilityHint={option.description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isChecked && styles.checked]}
    >
      {isCheckbox && (
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          color={isChecked ? colors.blueText : colors.textSecondary}
        />
      )}
      <View style={styles.texts}>
        <Text variant="strong">{option.label}</Text>
        {option.description ? <Text variant="caption">{option.description}</Text> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  checked: { borderColor: colors.blue },
  texts: { flex: 1 },
});
