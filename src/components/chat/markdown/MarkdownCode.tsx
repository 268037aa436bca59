import { ScrollView, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../../hooks/useDependencies';
import { colors, radii, spacing } from '../../../theme';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';
import { showErrorMessage, showSuccessMessage } from '../../common/showMessage';

/** A native text view cannot be arbitrarily wide, so a longer line wraps. */
const MAX_CODE_WIDTH = 2000;

export function MarkdownCode({ code, language }: { code: string; language?: string }) {
  const { clipboard } = useDependencies();
  const copyCode = () => {
    clipboard.setText(code).then(
      () => showSuccessMessage('Code copied'),
      () => showErrorMessage('Could not copy', 'Select the text and copy it instead.'),
    );
  };
  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Text variant="codeCaption" numberOfLines={1} style={styles.language}>
          {language || 'text'}
        </Text>
        <IconButton
          icon="copy"
          size={16}
          color={colors.textSecondary}
          accessibilityLabel="Copy code"
          onPress={copyCode}
        />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <Text variant="code" selectable style={styles.code}>
          {code}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  language: { flex: 1 },
  scrollContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  code: { maxWidth: MAX_CODE_WIDTH },
});
