import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import type { ChipProps } from './ChipProps';
import { listOptions } from './listOptions';
import { OptionChip } from './OptionChip';

/** Collects the selection on the phone, and sends nothing until the user continues. */
export function MultiSelectChips({ prompt, isDisabled, onRespond }: ChipProps) {
  const options = listOptions(prompt, ['choice']);
  const [checkedIndexes, setCheckedIndexes] = useState(() =>
    options.filter(({ isChecked }) => isChecked).map(({ index }) => index),
  );

  function toggleOption(index: number) {
    setCheckedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  return (
    <View style={styles.stack}>
      {options.map((option) => (
        <OptionChip
          key={option.index}
          option={option}
          isChecked={checkedIndexes.includes(option.index)}
          isDisabled={isDisabled}
          onPress={() => toggleOption(option.index)}
        />
      ))}
      <Button
        label="Continue"
        isDisabled={isDisabled || checkedIndexes.length === 0}
        onPress={() => onRespond({ type: 'selection', optionIndexes: checkedIndexes })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
});
