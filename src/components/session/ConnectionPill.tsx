import { colors } from '../../theme';
import type { ConnectionState } from '../../types/session';
import { Pill } from '../common/Pill';

const PILLS: Record<ConnectionState, { label: string; color: string; isPulsing?: boolean }> = {
  connecting: { label: 'Connecting', color: colors.blueText, isPulsing: true },
  verifying: { label: 'Verifying', color: colors.blueText, isPulsing: true },
  connected: { label: 'Connected', color: colors.green },
  reconnecting: { label: 'Reconnecting', color: colors.cyan, isPulsing: true },
  failed: { label: 'Failed', color: colors.redText },
  closed: { label: 'Closed', color: colors.textSecondary },
};

export function ConnectionPill({ connState }: { connState: ConnectionState }) {
  return <Pill {...PILLS[connState]} />;
}
