import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useEffect, useState } from 'react';

import { useBlockedPanes } from '../../hooks/useBlockedPanes';
import { useNow } from '../../hooks/useNow';
import { useSessionState } from '../../hooks/useSessionState';
import { colors } from '../../theme';
import type { Host } from '../../types/host';
import type { ConnectionState } from '../../types/session';
import { describeFailure } from '../session/describeFailure';

const SLOW_CONNECTION_MS = 5_000;

interface HostStatus {
  connState: ConnectionState;
  summary: string;
  /** Takes the place of the connection state. */
  alert?: { label: string; color: string };
}

function describeLastConnection(lastConnectedAt: string | undefined, now: number): string {
  if (!lastConnectedAt) return 'Never connected';
  if (now - Date.parse(lastConnectedAt) < minutesToMilliseconds(1)) return 'Just now';
  return formatDistanceStrict(lastConnectedAt, now, { addSuffix: true, roundingMethod: 'floor' });
}

function useIsSlow(isConnecting: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isConnecting) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_CONNECTION_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isConnecting]);
  return isSlow;
}

/** Describes a host for its row: by its session if it has one, or else by its last connection. */
export function useHostStatus(host: Host): HostStatus {
  const connState = useSessionState(host.id, (state) => state.connState);
  const failure = useSessionState(host.id, (state) => state.failure);
  const blockedCount = useBlockedPanes([host.id]).length;
  const isSlow = useIsSlow(connState === 'connecting' || connState === 'verifying');
  const now = useNow();

  if (connState === 'connected') {
    const label = `${blockedCount} ${blockedCount === 1 ? 'needs' : 'need'} you`;
    const alert = blockedCount > 0 ? { label, color: colors.amber } : undefined;
    return { connState, summary: 'Connected now', alert };
  }
  if (failure) {
    const isMismatch = failure.code === 'hostKeyMismatch';
    const alert = isMismatch ? { label: 'Key changed', color: colors.redText } : undefined;
    return { connState, summary: describeFailure(failure).title, alert };
  }
  if (isSlow) return { connState, summary: 'Slow to answer' };
  return { connState, summary: describeLastConnection(host.lastConnectedAt, now) };
}
