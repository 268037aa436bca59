import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, radii } from '../../theme';
import { Text } from './Text';

export function Tag({ label }: { label: string }) {
  return (
    <View style={styles.tag}>
      <Text variant="codeCaption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.key,
    backgroundColor: colors.raised,
  },
});
