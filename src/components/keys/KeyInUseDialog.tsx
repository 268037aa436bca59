import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface KeyInUseDialogProps {
  keyName: string;
  hostNames: string[];
  onClose(): void;
}

export function KeyInUseDialog({ keyName, hostNames, onClose }: KeyInUseDialogProps) {
  const subject = hostNames.length === 1 ? 'this host' : 'these hosts';
  const hostList = hostNames.map((name) => `•  ${name}`).join('\n');
  return (
    <Dialog
      title={`${keyName} is in use`}
      message={`To delete it, first give ${subject} another key or a password:\n\n${hostList}`}
      onClose={onClose}
    >
      <Button variant="secondary" label="OK" onPress={onClose} />
    </Dialog>
  );
}
