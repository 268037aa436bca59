import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, sizes, spacing } from '../../theme';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

export interface ChatBannerProps {
  icon: IconName;
  text: string;
  action?: { label: string; onPress(): void };
}

/** States what the list below it shows, where that is not a live conversation. */
export function ChatBanner({ icon, text, action }: ChatBannerProps) {
  return (
    <View style={styles.banner} aria-live="polite">
      <Icon name={icon} size={16} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button variant="plain" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
