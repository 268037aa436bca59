import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme';
import type { TranscriptContent } from '../../types/chat';
import { Button } from '../common/Button';

const LABELS = {
  available: 'Show earlier messages',
  loading: 'Loading earlier messages',
  failed: 'Could not load more. Try again',
};

interface OlderMessagesHeaderProps {
  state: TranscriptContent['olderMessages'];
  onLoad(): void;
}

/** Has the same height in every state, so that a change of state moves no message. */
export function OlderMessagesHeader({ state, onLoad }: OlderMessagesHeaderProps) {
  return (
    <View style={styles.header}>
      {state !== 'none' && (
        <Button
          variant="plain"
          label={LABELS[state]}
          isBusy={state === 'loading'}
          onPress={onLoad}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, alignItems: 'center' },
});
