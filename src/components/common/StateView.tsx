import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { colors, spacing } from '../../theme';
import type { IconName } from './Icon';
import { RingedIcon } from './RingedIcon';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 360;

interface StateViewProps {
  /** Without an icon the view shows a spinner. */
  icon?: IconName;
  isError?: boolean;
  title: string;
  message?: string;
  /** Details that span the width of the text. */
  details?: ReactNode;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** An empty, loading or error state that fills its parent and scrolls if it does not fit. */
export function StateView({ icon, isError, title, message, details, children }: StateViewProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={styles.content}>
        {!icon && <ActivityIndicator size="large" color={colors.blueText} />}
        {/* In a short window the icon would push the buttons out of view. */}
        {icon && !isShortWindow && <RingedIcon icon={icon} isError={isError} />}
        <View style={styles.texts} aria-live="polite">
          <Text variant={icon ? 'title' : 'heading'} role="heading" style={styles.centered}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="secondary" style={styles.centered}>
              {message}
            </Text>
          )}
        </View>
        {details && <View style={styles.details}>{details}</View>}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  content: { width: '100%', maxWidth: MAX_TEXT_WIDTH, alignItems: 'center', gap: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  centered: { textAlign: 'center' },
  details: { alignSelf: 'stretch' },
  actions: { minWidth: 160, maxWidth: '100%', gap: spacing.sm },
});
