import { useHostSession } from '../../hooks/useHostSession';
import type { ConnectionFailure } from '../../types/session';
import { Button } from '../common/Button';
import { StateView } from '../common/StateView';
import { describeFailure } from './describeFailure';

interface FailureViewProps {
  hostId: string;
  failure: ConnectionFailure;
  onEditHost(): void;
}

export function FailureView({ hostId, failure, onEditHost }: FailureViewProps) {
  const { connection } = useHostSession(hostId);
  const { icon, title, message, nextStep } = describeFailure(failure);
  const retry = { label: 'Try again', onPress: () => connection.connect() };
  const editHost = { label: 'Edit host', onPress: onEditHost };
  const [primary, secondary] = nextStep === 'retry' ? [retry, editHost] : [editHost, retry];
  return (
    <StateView isError icon={icon} title={title} message={message}>
      <Button {...primary} />
      <Button variant="plain" {...secondary} />
    </StateView>
  );
}
