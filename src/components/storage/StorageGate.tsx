import { useEffect, useState, type ReactNode } from 'react';

import { useStores } from '../../hooks/useStores';
import { loadStores, type LoadFailure } from '../../store/persistence/loadStores';
import type { Loadable } from '../../store/persistence/createPersistedStore';
import { Screen } from '../common/Screen';
import { StorageFailureView } from './StorageFailureView';

interface StorageGateProps {
  /** More stores to load, by the plural noun that the user knows their data by. */
  extraStores?: Record<string, Loadable>;
  children: ReactNode;
}

/** Renders `children` once every persisted store has loaded, or else explains what failed. */
export function StorageGate({ extraStores, children }: StorageGateProps) {
  const { settingsStore, keyStore, hostStore } = useStores();
  // Settings come first, so that the lock engages before a watched host can connect.
  const [stores] = useState(() => ({
    settings: settingsStore,
    keys: keyStore,
    ...extraStores,
    hosts: hostStore,
  }));
  const [result, setResult] = useState<LoadFailure | 'loaded'>();

  useEffect(() => {
    void loadStores(stores).then(setResult);
  }, [stores]);

  if (result === 'loaded') return children;
  return (
    <Screen>
      {result && (
        <StorageFailureView
          key={result.subject}
          failure={result}
          onRetry={async () => setResult(await loadStores(stores))}
        />
      )}
    </Screen>
  );
}
