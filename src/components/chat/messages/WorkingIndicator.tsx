import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../../theme';
import { Text } from '../../common/Text';
import { Bubble } from './Bubble';

export function WorkingIndicator({ agentName }: { agentName: string }) {
  return (
    <Bubble side="agent" aria-live="polite" style={styles.bubble}>
      <ActivityIndicator size="small" color={colors.cyan} aria-hidden />
      <Text variant="secondary" style={styles.label}>{`${agentName} is working`}</Text>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
