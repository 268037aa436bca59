import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { colors, spacing } from '../../theme';
import type { SshKey } from '../../types/host';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CodeBlock } from '../common/CodeBlock';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { MissingPrivateKeyError } from './MissingPrivateKeyError';
import { useCopyPublicKey } from './useCopyPublicKey';

interface KeyCardProps {
  sshKey: SshKey;
  /** The hosts that sign in with the key. */
  hostNames: string[];
  onDelete(): void;
}

export function KeyCard({ sshKey, hostNames, onDelete }: KeyCardProps) {
  const copyPublicKey = useCopyPublicKey();
  const isFontLarge = useIsFontLarge();
  return (
    <Card>
      <View style={isFontLarge ? styles.stackedHeader : styles.header}>
        {!isFontLarge && <IconTile icon="key" />}
        <View style={!isFontLarge && styles.fill}>
          <Text variant="heading">{sshKey.name}</Text>
          <Text variant="caption" numberOfLines={2}>
            {hostNames.length > 0 ? `Used by ${hostNames.join(', ')}` : 'Not used by any host'}
          </Text>
        </View>
        <Tag label="Ed25519" />
      </View>
      <CodeBlock text={sshKey.fingerprint} />
      <MissingPrivateKeyError keyId={sshKey.id} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="copy"
          label="Copy public key"
          accessibilityLabel={`Copy public key of ${sshKey.name}`}
          onPress={() => copyPublicKey(sshKey)}
          style={styles.fill}
        />
        <IconButton
          icon="trash-2"
          size={18}
          color={colors.redText}
          isFilled
          accessibilityLabel={`Delete ${sshKey.name}`}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { alignItems: 'flex-start', gap: spacing.xs },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
