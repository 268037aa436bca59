import { StyleSheet, View } from 'react-native';

import { useHostSession } from '../../hooks/useHostSession';
import { useIsReplyEnabled } from '../../hooks/useIsReplyEnabled';
import { colors } from '../../theme';
import type { Pane } from '../../types/pane';
import { showReplyResult } from '../prompt/showReplyResult';
import { RoundButton } from './RoundButton';

export function StopButton({ pane }: { pane: Pane }) {
  const { replies } = useHostSession(pane.hostId);
  return (
    <RoundButton
      accessibilityLabel="Stop"
      isDisabled={!useIsReplyEnabled(pane)}
      onPress={() => void replies.interruptAgent(pane.key).then(showReplyResult)}
    >
      <View style={styles.square} />
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  square: { width: 12, height: 12, borderRadius: 2.5, backgroundColor: colors.textOnFill },
});
