import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDependencies } from '../../hooks/useDependencies';
import { useStores } from '../../hooks/useStores';
import { colors, sizes } from '../../theme';
import type { ImageAttachment } from '../../types/reply';
import { IconButton } from '../common/IconButton';
import { showErrorMessage } from '../common/showMessage';

export function AttachButton({ onAttach }: { onAttach(image: ImageAttachment): void }) {
  const { filePicker } = useDependencies();
  const { lockStore } = useStores();
  const [isPicking, setIsPicking] = useState(false);

  async function pickImage() {
    setIsPicking(true);
    try {
      const result = await lockStore.getState().runSystemPrompt(() => filePicker.pickImage());
      if (result.status === 'picked') onAttach(result.value);
      if (result.status === 'tooLarge') {
        showErrorMessage('Image too large', 'Choose an image of 10 MB or less.');
      }
    } catch {
      showErrorMessage('Image not attached', 'Beckon could not read it. Try another image.');
    }
    setIsPicking(false);
  }

  if (isPicking) {
    return (
      <ActivityIndicator
        accessibilityLabel="Preparing image"
        color={colors.blueText}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="image"
      color={colors.textSecondary}
      accessibilityLabel="Attach image"
      onPress={() => void pickImage()}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
