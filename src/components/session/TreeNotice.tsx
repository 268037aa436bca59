import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

interface TreeNoticeProps {
  icon: IconName;
  isError?: boolean;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A message inside one multiplexer's section. */
export function TreeNotice({ icon, isError, title, message, children }: TreeNoticeProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} color={isError ? colors.redText : colors.textSecondary} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
});
