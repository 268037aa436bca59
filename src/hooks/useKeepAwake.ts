import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from './useDependencies';
import { useStores } from './useStores';

/** Keeps the screen awake while `isSessionOpen`, if the setting is on. */
export function useKeepAwake(isSessionOpen: boolean): void {
  const { deviceControls } = useDependencies();
  const isEnabled = useStore(useStores().settingsStore, ({ settings }) => settings.keepAwake);
  useEffect(() => {
    if (!isSessionOpen || !isEnabled) return;
    deviceControls.setKeepAwake(true);
    return () => deviceControls.setKeepAwake(false);
  }, [deviceControls, isEnabled, isSessionOpen]);
}
