import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { colors, spacing } from '../../theme';
import type { SshKey } from '../../types/host';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GenerateKeyDialog } from './GenerateKeyDialog';
import { MissingPrivateKeyError } from './MissingPrivateKeyError';
import { useCopyPublicKey } from './useCopyPublicKey';

interface KeyPickerProps {
  selectedKeyId: string;
  error?: string;
  onSelect(keyId: string): void;
}

export function KeyPicker({ selectedKeyId, error, onSelect }: KeyPickerProps) {
  const keys = useStore(useStores().keyStore, (state) => state.keys);
  const copyPublicKey = useCopyPublicKey();
  const [isGenerating, setIsGenerating] = useState(false);
  const selectedKey = keys.find((key) => key.id === selectedKeyId);

  return (
    <View style={styles.container}>
      <Card isPadded={false} style={error !== undefined && styles.invalid}>
        {keys.map((key) => (
          <Fragment key={key.id}>
            <KeyOption sshKey={key} isSelected={key === selectedKey} onSelect={onSelect} />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          icon="plus"
          label="Generate a new key"
          color={colors.blueText}
          onPress={() => setIsGenerating(true)}
        />
      </Card>
      {error !== undefined && <FieldError message={error} />}
      {selectedKey && (
        <>
          <MissingPrivateKeyError keyId={selectedKey.id} />
          <Button
            variant="secondary"
            icon="copy"
            label="Copy public key"
            onPress={() => copyPublicKey(selectedKey)}
          />
          <Text variant="caption">
            Before you connect, add it as a line of ~/.ssh/authorized_keys on the host.
          </Text>
        </>
      )}
      {isGenerating && (
        <GenerateKeyDialog
          onGenerated={(key) => onSelect(key.id)}
          onClose={() => setIsGenerating(false)}
        />
      )}
    </View>
  );
}

interface KeyOptionProps {
  sshKey: SshKey;
  isSelected: boolean;
  onSelect(keyId: string): void;
}

function KeyOption({ sshKey, isSelected, onSelect }: KeyOptionProps) {
  const { id, name, fingerprint } = sshKey;
  return (
    <Touchable
      role="radio"
      accessibilityLabel={name}
      aria-checked={isSelected}
      onPress={() => onSelect(id)}
      style={styles.option}
    >
      <Icon name="key" />
      <View style={styles.optionTexts}>
        <Text>{name}</Text>
        <Text variant="codeCaption" numberOfLines={1}>
          {fingerprint.slice(0, 15)}…{fingerprint.slice(-4)}
        </Text>
      </View>
      {isSelected && <Icon name="check" color={colors.blueText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  invalid: { borderColor: colors.redText },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  optionTexts: { flex: 1 },
});
