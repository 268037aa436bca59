import { format } from 'date-fns/format';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from '../../hooks/useConfirm';
import { useStores } from '../../hooks/useStores';
import { colors, spacing } from '../../theme';
import type { Host, KnownHostKey } from '../../types/host';
import { Card } from '../common/Card';
import { CodeBlock } from '../common/CodeBlock';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { showSuccessMessage } from '../common/showMessage';
import { Text } from '../common/Text';
import { showStorageError } from '../storage/showStorageError';
import type { HostForm } from './useHostForm';
import { WatchSwitch } from './WatchSwitch';

interface TrustedHostSectionProps {
  form: HostForm;
  host: Host;
  knownHostKey: KnownHostKey;
}

export function TrustedHostSection({ form, host, knownHostKey }: TrustedHostSectionProps) {
  const { control } = form;
  const { hostStore } = useStores();
  const confirm = useConfirm();
  const isWatched = useController({ control, name: 'isWatched' });
  const [hostname, port] = useWatch({ control, name: ['hostname', 'port'] });
  const hasNewAddress = hostname.trim() !== host.hostname || Number(port) !== host.port;

  async function deleteKnownHostKey() {
    const isConfirmed = await confirm({
      title: `Forget the host key of ${host.name}?`,
      message:
        'Do this only if you know why the key changed, such as a reinstall. The next connection asks you to trust whichever key answers.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await hostStore.getState().deleteKnownHostKey(host.id);
    form.resetField('isWatched', { defaultValue: false });
    showSuccessMessage('Host key forgotten');
  }

  return (
    <>
      <Card isPadded={false}>
        <WatchSwitch isWatched={isWatched.field.value} onChange={isWatched.field.onChange} />
      </Card>
      <View style={styles.section}>
        <Text variant="label">Host key</Text>
        <Card isPadded={false}>
          <View style={styles.details}>
            <Text variant="caption">
              {knownHostKey.keyType}, trusted on {format(knownHostKey.firstSeenAt, 'd MMMM yyyy')}
            </Text>
            <CodeBlock text={knownHostKey.fingerprintSha256} />
            {hasNewAddress && (
              <Text variant="caption" color={colors.text}>
                Beckon expects this key at the new address too. If that is another machine, forget
                the key.
              </Text>
            )}
          </View>
          <Divider />
          <ListRow
            icon="shield-off"
            label="Forget host key"
            color={colors.redText}
            onPress={() => deleteKnownHostKey().catch(showStorageError)}
          />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  details: { gap: spacing.sm, padding: spacing.md },
});
