import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../theme';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import type { Expansion } from './Expansion';

export function ShowMoreButton({
  isExpanded,
  onToggle,
  color = colors.blueText,
}: Expansion & { color?: string }) {
  const label = isExpanded ? 'Show less' : 'Show more';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.button}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
