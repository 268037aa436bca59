import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  return (
    <View style={styles.row} role="alert" accessible>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={14} color={colors.redText} />
      </View>
      <Text variant="caption" color={colors.redText} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
