import { Fragment } from 'react';

import { colors } from '../../theme';
import type { Host } from '../../types/host';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface KeyInUseDialogProps {
  keyName: string;
  hosts: Host[];
  onEditHost(host: Host): void;
  onClose(): void;
}

export function KeyInUseDialog({ keyName, hosts, onEditHost, onClose }: KeyInUseDialogProps) {
  const subject = hosts.length === 1 ? 'this host' : 'these hosts';
  return (
    <Dialog
      title={`${keyName} is in use`}
      message={`To delete it, first give ${subject} another key or a password.`}
      onClose={onClose}
    >
      <Card isPadded={false}>
        {hosts.map((host, index) => (
          <Fragment key={host.id}>
            {index > 0 && <Divider />}
            <ListRow icon="server" label={host.name} onPress={() => onEditHost(host)}>
              <Icon name="chevron-right" color={colors.iconMuted} />
            </ListRow>
          </Fragment>
        ))}
      </Card>
      <Button variant="secondary" label="OK" onPress={onClose} />
    </Dialog>
  );
}
