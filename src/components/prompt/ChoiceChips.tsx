import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import type { ChipProps } from './ChipProps';
import { listOptions } from './listOptions';
import { OptionChip } from './OptionChip';

/** The longest label that fits a chip on a narrow phone, by the number of chips in the row. */
const MAX_LABEL_LENGTHS: Record<number, number> = { 1: 30, 2: 14, 3: 8 };

export function ChoiceChips({ prompt, isCompact, isDisabled, onRespond }: ChipProps) {
  const options = listOptions(prompt, ['choice']);
  const maxLabelLength = MAX_LABEL_LENGTHS[options.length] ?? 0;
  const fitsInRow = options.every(
    ({ label, description }) => label.length <= maxLabelLength && (isCompact || !description),
  );
  const selectOption = (optionIndex: number) => onRespond({ type: 'option', optionIndex });

  if (fitsInRow) {
    return (
      <ButtonRow>
        {options.map(({ label, index }) => (
          <Button
            key={index}
            variant="secondary"
            label={label}
            isDisabled={isDisabled}
            onPress={() => selectOption(index)}
            style={styles.shortChip}
          />
        ))}
      </ButtonRow>
    );
  }
  return (
    <View style={styles.stack}>
      {options.map((option) => (
        <OptionChip
          key={option.index}
          option={option}
          isDisabled={isDisabled}
          onPress={() => selectOption(option.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortChip: { paddingHorizontal: spacing.xs },
  stack: { gap: 6 },
});
