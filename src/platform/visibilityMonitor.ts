import { AppState, type AppStateStatus } from 'react-native';

import type { AppVisibility, AppVisibilityMonitor } from '../types/dependencies';

export const visibilityMonitor: AppVisibilityMonitor = {
  getVisibility: () => toVisibility(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toVisibility(status)),
    );
    return () => subscription.remove();
  },
};

/** iOS reports `unknown` while the app launches. */
function toVisibility(status: AppStateStatus): AppVisibility {
  return status === 'active' || status === 'background' ? status : 'inactive';
}
