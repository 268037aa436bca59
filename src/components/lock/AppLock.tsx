import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDependencies } from '../../hooks/useDependencies';
import { useStores } from '../../hooks/useStores';
import { LockOverlay } from './LockOverlay';

/** Covers `children` while the app is locked or in the app switcher, and keeps them mounted. */
export function AppLock({ children }: { children: ReactNode }) {
  const { deviceControls } = useDependencies();
  const { lockStore, settingsStore } = useStores();
  const isLockEnabled = useStore(settingsStore, (state) => state.settings.biometricLock);
  const isHidden = useStore(lockStore, (state) => state.isLocked || state.isCovered);

  useEffect(() => {
    if (!isLockEnabled) return;
    deviceControls.setPreviewProtection(true);
    // Android can replace the activity and remount the app. The new window needs its own flag,
    // which expo-screen-capture sets only if the earlier request was withdrawn.
    return () => deviceControls.setPreviewProtection(false);
  }, [deviceControls, isLockEnabled]);

  return (
    <View style={styles.fill}>
      {/* A flattened view would be created on locking, which moves every native child. */}
      <View collapsable={false} aria-hidden={isHidden} style={styles.fill}>
        {children}
      </View>
      {isHidden && <LockOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
