import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';

interface CodeBlockProps {
  text: string;
  /** False inside a pressable, where selecting would take the press. */
  isSelectable?: boolean;
}

/** Wrapping monospace text, for a command, a path or a fingerprint. */
export function CodeBlock({ text, isSelectable = true }: CodeBlockProps) {
  return (
    <View style={styles.block}>
      <Text variant="code" selectable={isSelectable}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
