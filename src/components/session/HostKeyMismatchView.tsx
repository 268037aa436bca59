import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../theme';
import type { ConnectionFailure } from '../../types/session';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CodeBlock } from '../common/CodeBlock';
import { StateView } from '../common/StateView';
import { Text } from '../common/Text';
import { describeFailure } from './describeFailure';

interface HostKeyMismatchViewProps {
  hostname: string;
  failure: Extract<ConnectionFailure, { code: 'hostKeyMismatch' }>;
  onDisconnect(): void;
}

export function HostKeyMismatchView({ hostname, failure, onDisconnect }: HostKeyMismatchViewProps) {
  const insets = useSafeAreaInsets();
  const { knownHostKey, offeredHostKey } = failure;
  const { icon, title, message } = describeFailure(failure);
  return (
    <>
      <StateView
        isError
        icon={icon}
        title={title}
        message={`Someone may be posing as ${hostname}, or the machine was reinstalled. ${message}`}
        details={
          <Card style={styles.keys}>
            <Text variant="label">
              Trusted on {format(knownHostKey.firstSeenAt, 'd MMMM yyyy')}
            </Text>
            <CodeBlock text={knownHostKey.fingerprintSha256} />
            <Text variant="label" color={colors.redText}>
              Offered now
            </Text>
            <CodeBlock text={offeredHostKey.fingerprintSha256} />
            <Text variant="caption">
              If you know why it changed, edit the host and forget its key.
            </Text>
          </Card>
        }
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Button variant="destructive" label="Disconnect" onPress={onDisconnect} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  keys: { gap: spacing.sm },
  footer: {
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    alignSelf: 'center',
    padding: spacing.lg,
  },
});
