import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../components/common/Button';
import { ButtonRow } from '../components/common/ButtonRow';
import { Columns } from '../components/common/Columns';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';
import { TabHeader } from '../components/common/TabHeader';
import { GenerateKeyDialog } from '../components/keys/GenerateKeyDialog';
import { KeyCard } from '../components/keys/KeyCard';
import { KeyInUseDialog } from '../components/keys/KeyInUseDialog';
import { showStorageError } from '../components/storage/showStorageError';
import { useConfirm } from '../hooks/useConfirm';
import { useStores } from '../hooks/useStores';
import { selectHostsUsingKey } from '../store/keyStore';
import { spacing } from '../theme';
import type { Host, SshKey } from '../types/host';

export function KeysScreen() {
  const navigation = useNavigation();
  const { hostStore, keyStore } = useStores();
  const confirm = useConfirm();
  const keys = useStore(keyStore, (state) => state.keys);
  const hosts = useStore(hostStore, (state) => state.hosts);
  const [isGenerating, setIsGenerating] = useState(false);
  const [keyInUse, setKeyInUse] = useState<SshKey>();

  function editHost(host: Host) {
    setKeyInUse(undefined);
    navigation.navigate('HostEditor', { hostId: host.id });
  }

  async function deleteKey(key: SshKey) {
    if (selectHostsUsingKey(hosts, key.id).length > 0) return setKeyInUse(key);
    const isConfirmed = await confirm({
      title: `Delete ${key.name}?`,
      message: 'Its private key is removed from this device. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await keyStore.getState().deleteKey(key.id)) === 'inUse') setKeyInUse(key);
  }

  const addButtons = (
    <ButtonRow>
      <Button icon="plus" label="Generate" onPress={() => setIsGenerating(true)} />
      <Button
        variant="secondary"
        icon="download"
        label="Import"
        onPress={() => navigation.navigate('KeyImport')}
      />
    </ButtonRow>
  );

  return (
    <Screen>
      <TabHeader title="Keys" />
      {keys.length === 0 ? (
        <StateView
          icon="key"
          title="No keys yet"
          message="A key signs you in to your hosts without a password. It stays in this device’s keychain."
          details={addButtons}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <Columns>{addButtons}</Columns>
          <Columns rowGap={spacing.md}>
            {keys.map((key) => (
              <KeyCard
                key={key.id}
                sshKey={key}
                hostNames={selectHostsUsingKey(hosts, key.id).map((host) => host.name)}
                onDelete={() => deleteKey(key).catch(showStorageError)}
              />
            ))}
          </Columns>
        </ScrollView>
      )}
      {isGenerating && <GenerateKeyDialog onClose={() => setIsGenerating(false)} />}
      {keyInUse && (
        <KeyInUseDialog
          keyName={keyInUse.name}
          hosts={selectHostsUsingKey(hosts, keyInUse.id)}
          onEditHost={editHost}
          onClose={() => setKeyInUse(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
