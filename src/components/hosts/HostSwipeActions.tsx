import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const ACTION_WIDTH = 72;
export const SWIPE_ACTIONS_WIDTH = 2 * (ACTION_WIDTH + spacing.sm);

interface HostSwipeActionsProps {
  hostName: string;
  onEdit(): void;
  onDelete(): void;
}

export function HostSwipeActions({ hostName, onEdit, onDelete }: HostSwipeActionsProps) {
  function renderAction(label: string, icon: IconName, fill: string, onPress: () => void) {
    return (
      <Touchable
        accessibilityLabel={`${label} ${hostName}`}
        onPress={() => onPress()}
        style={[styles.action, { backgroundColor: fill }]}
      >
        <Icon name={icon} color={colors.textOnFill} />
        <Text
          variant="label"
          color={colors.textOnFill}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.actions}>
      {renderAction('Edit', 'edit-2', colors.blueFill, onEdit)}
      {renderAction('Delete', 'trash-2', colors.redFill, onDelete)}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
