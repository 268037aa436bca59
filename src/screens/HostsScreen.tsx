import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';
import { TabHeader } from '../components/common/TabHeader';
import { AddHostButton } from '../components/hosts/AddHostButton';
import { HostList } from '../components/hosts/HostList';
import { HostMenuSheet } from '../components/hosts/HostMenuSheet';
import { WatchedAgents } from '../components/hosts/WatchedAgents';
import { showStorageError } from '../components/storage/showStorageError';
import { useBlockedPanes } from '../hooks/useBlockedPanes';
import { useConfirm } from '../hooks/useConfirm';
import { useDependencies } from '../hooks/useDependencies';
import { useStores } from '../hooks/useStores';
import { useWatchedHostIds } from '../hooks/useWatchedHostIds';
import { useWidthClass } from '../hooks/useWidthClass';
import { getDefaultDetail } from '../navigation/getDefaultDetail';
import type { Host } from '../types/host';
import type { Pane } from '../types/pane';

export function HostsScreen() {
  const navigation = useNavigation();
  const { deviceControls } = useDependencies();
  const { hostStore } = useStores();
  const confirm = useConfirm();
  const hosts = useStore(hostStore, (state) => state.hosts);
  const hasBlockedPanes = useBlockedPanes(useWatchedHostIds()).length > 0;
  const columnCount = useWidthClass() === 'expanded' ? 2 : 1;
  const [menuHostId, setMenuHostId] = useState<string>();
  const menuHost = hosts.find((host) => host.id === menuHostId);

  function openEditor(host?: Host) {
    setMenuHostId(undefined);
    navigation.navigate('HostEditor', { hostId: host?.id });
  }

  function openPane(pane: Pane) {
    navigation.navigate('Session', { hostId: pane.hostId, detail: getDefaultDetail(pane) });
  }

  function showMenu(host: Host) {
    deviceControls.playHaptic('tick');
    setMenuHostId(host.id);
  }

  async function deleteHost(host: Host) {
    setMenuHostId(undefined);
    const isConfirmed = await confirm({
      title: `Delete ${host.name}?`,
      message:
        'This removes the host from Beckon, with its trusted host key and any saved password. Your agents keep running.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await hostStore.getState().deleteHost(host.id).catch(showStorageError);
  }

  if (hosts.length === 0) {
    return (
      <Screen>
        <TabHeader title="Hosts" />
        <StateView
          icon="server"
          title="No hosts yet"
          message="Add the machine where your agents run. Beckon connects straight to it over SSH."
        >
          <Button icon="plus" label="Add host" onPress={openEditor} />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title="Hosts">
        {/* A floating button would cover the chips of the cards that scroll under it. */}
        {hasBlockedPanes && (
          <IconButton isFilled icon="plus" accessibilityLabel="Add host" onPress={openEditor} />
        )}
      </TabHeader>
      <HostList
        key={columnCount}
        hosts={hosts}
        columnCount={columnCount}
        header={<WatchedAgents onOpenPane={openPane} />}
        onOpen={(host) => navigation.navigate('Session', { hostId: host.id })}
        onShowMenu={showMenu}
        onEdit={openEditor}
        onDelete={deleteHost}
      />
      {!hasBlockedPanes && <AddHostButton onPress={openEditor} />}
      {menuHost && (
        <HostMenuSheet
          host={menuHost}
          onEdit={() => openEditor(menuHost)}
          onDelete={() => deleteHost(menuHost)}
          onClose={() => setMenuHostId(undefined)}
        />
      )}
    </Screen>
  );
}
