import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { formatHostAddress } from '../../services/hosts/formatHostAddress';
import { colors } from '../../theme';
import type { Host } from '../../types/host';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { showStorageError } from '../storage/showStorageError';
import { WatchSwitch } from './WatchSwitch';

interface HostMenuSheetProps {
  host: Host;
  onEdit(): void;
  onDelete(): void;
  onClose(): void;
}

export function HostMenuSheet({ host, onEdit, onDelete, onClose }: HostMenuSheetProps) {
  const { hostStore } = useStores();
  const isTrusted = useStore(hostStore, (state) => host.id in state.knownHostKeys);

  function setWatched(isWatched: boolean) {
    hostStore.getState().setHostWatched(host.id, isWatched).catch(showStorageError);
  }

  return (
    <Sheet icon="server" title={host.name} subtitle={formatHostAddress(host)} onClose={onClose}>
      <Card isPadded={false} style={styles.menu}>
        {isTrusted && (
          <>
            <WatchSwitch isWatched={host.isWatched} onChange={setWatched} />
            <Divider />
          </>
        )}
        <ListRow icon="edit-2" label="Edit" onPress={onEdit} />
        <Divider />
        <ListRow icon="trash-2" label="Delete" color={colors.redText} onPress={onDelete} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: colors.raised },
});
