import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import type { NoticeEntry } from '../../types/openSourceNotice';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface NoticeRowProps {
  entry: NoticeEntry;
  /** Undefined while the row is collapsed. */
  licenseText?: string;
  onToggle(): void;
}

export function NoticeRow({ entry, licenseText, onToggle }: NoticeRowProps) {
  const isExpanded = licenseText !== undefined;
  return (
    <View>
      <Touchable
        accessibilityLabel={`${entry.name}, ${entry.version}, ${entry.license}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <Text>{entry.name}</Text>
          <Text variant="codeCaption">
            {entry.version} · {entry.license}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.iconMuted} />
      </Touchable>
      {isExpanded && (
        <Card style={styles.license}>
          <Text variant="caption" selectable>
            {licenseText}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
  license: { marginBottom: spacing.md },
});
