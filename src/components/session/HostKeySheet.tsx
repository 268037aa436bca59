import { StyleSheet, View } from 'react-native';

import type { HostKey } from '../../types/host';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { CodeBlock } from '../common/CodeBlock';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface HostKeySheetProps {
  hostname: string;
  hostKey: HostKey;
  onTrust(): void;
  onCancel(): void;
}

export function HostKeySheet({ hostname, hostKey, onTrust, onCancel }: HostKeySheetProps) {
  return (
    <Sheet icon="shield" title="Trust this host?" onClose={onCancel}>
      <Text variant="secondary">
        This is your first connection to {hostname}. Check that the fingerprint matches the
        machine’s own.
      </Text>
      <View style={styles.fingerprint}>
        <Text variant="label">{hostKey.keyType}</Text>
        <CodeBlock text={hostKey.fingerprintSha256} />
      </View>
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
        <Button label="Trust" onPress={onTrust} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fingerprint: { gap: 6 },
});
