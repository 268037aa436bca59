import { Button } from '../common/Button';
import type { ChipProps } from './ChipProps';
import { LinkRow } from './LinkRow';
import { listOptions } from './listOptions';

/** The rows of a question that decline it, set apart from its answers. */
export function DeclineLinks({ prompt, isDisabled, onRespond }: ChipProps) {
  return (
    <LinkRow>
      {listOptions(prompt, ['deny']).map(({ label, index }) => (
        <Button
          key={index}
          variant="plain"
          label={label}
          isDisabled={isDisabled}
          onPress={() => onRespond({ type: 'option', optionIndex: index })}
        />
      ))}
    </LinkRow>
  );
}
