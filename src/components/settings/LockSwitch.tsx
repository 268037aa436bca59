import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { showErrorMessage } from '../common/showMessage';
import { SwitchRow } from '../forms/SwitchRow';
import { showStorageError } from '../storage/showStorageError';

export function LockSwitch() {
  const { lockStore, settingsStore } = useStores();
  const isLockEnabled = useStore(settingsStore, (state) => state.settings.biometricLock);

  async function setLockEnabled(isEnabled: boolean) {
    if (!isEnabled) return settingsStore.getState().updateSettings({ biometricLock: false });
    const result = await lockStore.getState().enableLock();
    if (result === 'unavailable') {
      showErrorMessage('The lock is still off', 'Set a passcode for this device first.');
    } else if (result === 'failure') {
      showErrorMessage('The lock is still off', 'Turning it on takes one successful check.');
    }
  }

  return (
    <SwitchRow
      icon="lock"
      label="Lock the app"
      detail="Face, fingerprint or device passcode"
      isOn={isLockEnabled}
      onChange={(isEnabled) => setLockEnabled(isEnabled).catch(showStorageError)}
    />
  );
}
