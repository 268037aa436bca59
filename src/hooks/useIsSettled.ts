import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 500;

/**
 * False for a moment after mounting and after each change of `layoutKey`. A control that has just
 * appeared or moved ignores taps, because they were aimed at what was there before.
 */
export function useIsSettled(layoutKey: string): boolean {
  const [state, setState] = useState({ layoutKey, isSettled: false });
  if (state.layoutKey !== layoutKey) setState({ layoutKey, isSettled: false });

  useEffect(() => {
    const timer = setTimeout(() => setState({ layoutKey, isSettled: true }), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  return state.layoutKey === layoutKey && state.isSettled;
}
