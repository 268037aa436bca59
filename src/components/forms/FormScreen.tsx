import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_CHROME_FONT_SCALE, sizes, spacing } from '../../theme';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Leaves room under the focused field for its error message. */
const KEYBOARD_GAP = 64;

interface FormScreenProps {
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): void;
  children: ReactNode;
}

/** A modal form with Cancel and a submit button, which keeps the focused field in view. */
export function FormScreen({
  title,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: FormScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.leadingSlot}>
          <HeaderButton label="Cancel" onPress={() => navigation.goBack()} />
        </View>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {title}
        </Text>
        <View style={styles.trailingSlot}>
          {isSubmitting ? (
            <ActivityIndicator
              accessibilityLabel="Saving"
              color={colors.blueText}
              style={styles.headerButton}
            />
          ) : (
            <HeaderButton label={submitLabel} isPrimary onPress={onSubmit} />
          )}
        </View>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.fields, { paddingBottom: insets.bottom + spacing.xxl }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

interface HeaderButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function HeaderButton({ label, isPrimary = false, onPress }: HeaderButtonProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.headerButton}>
      <Text
        variant={isPrimary ? 'strong' : 'body'}
        color={colors.blueText}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  leadingSlot: { flex: 1, alignItems: 'flex-start' },
  trailingSlot: { flex: 1, alignItems: 'flex-end' },
  headerButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  fields: {
    width: '100%',
    maxWidth: sizes.maxFormWidth + 2 * spacing.lg,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
