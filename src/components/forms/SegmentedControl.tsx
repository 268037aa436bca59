import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View style={styles.container}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              accessibilityLabel={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                <Text variant="strong" color={isSelected ? colors.text : colors.textSecondary}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: colors.border },
});
