import { useSessionState } from '../../hooks/useSessionState';
import { StateView } from '../common/StateView';
import { describeFailure } from './describeFailure';

/** A spinner for content that comes from the host, unless the connection has failed. */
export function HostLoadingView({ hostId, title }: { hostId: string; title: string }) {
  const failure = useSessionState(hostId, (state) => state.failure);
  if (!failure) return <StateView title={title} />;
  const { icon, message } = describeFailure(failure);
  return <StateView icon={icon} title="Not connected" message={message} />;
}
