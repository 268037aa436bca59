import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../theme';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_DIALOG_WIDTH = 380;

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  /** Fields and a `ButtonRow` that includes a way to cancel. */
  children: ReactNode;
}

/** A centered dialog that stays above the keyboard, open while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
          <View style={styles.dialog}>
            <View style={styles.texts}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {message !== undefined && <Text variant="secondary">{message}</Text>}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { gap: spacing.sm },
});
