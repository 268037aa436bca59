import { PortalProvider } from '@gorhom/portal';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useRequiredContext } from '../../hooks/useRequiredContext';

/** The ids of the open overlays, from the lowest to the topmost. */
const OverlayStackContext = createContext<StoreApi<{ ids: string[] }> | undefined>(undefined);

/**
 * Hosts the overlays above `children`. Android has no modal views, so whatever lies under an
 * overlay is hidden from its screen reader explicitly.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() => createStore(() => ({ ids: [] as string[] })));
  const isCovered = useStore(store, ({ ids }) => ids.length > 0);
  return (
    <OverlayStackContext value={store}>
      <PortalProvider>
        {/* A flattened view would be created with the first overlay, which moves every screen. */}
        <View
          collapsable={false}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

/** Keeps `id` on the stack while the caller is mounted. True while another overlay covers it. */
export function useOverlayStack(id: string): boolean {
  const store = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  useEffect(() => {
    store.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => store.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [store, id]);
  return useStore(store, ({ ids }) => ids.slice(0, -1).includes(id));
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
