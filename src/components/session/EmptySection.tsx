import { useState } from 'react';

import { useHostSession } from '../../hooks/useHostSession';
import { useSessionState } from '../../hooks/useSessionState';
import type { MultiplexerKind } from '../../types/host';
import type { PaneKey } from '../../types/pane';
import { Button } from '../common/Button';
import { showPaneActionError } from '../terminal/showPaneActionError';
import { TreeNotice } from './TreeNotice';

interface EmptySectionProps {
  hostId: string;
  kind: MultiplexerKind;
  onOpenTerminal(paneKey: PaneKey): void;
}

export function EmptySection({ hostId, kind, onOpenTerminal }: EmptySectionProps) {
  const session = useHostSession(hostId);
  const isStale = useSessionState(hostId, (state) => state.isStale);
  const [isCreating, setIsCreating] = useState(false);

  function createSession() {
    setIsCreating(true);
    session
      .createSession(kind)
      .then(onOpenTerminal, (error: unknown) => showPaneActionError('No session started', error))
      .finally(() => setIsCreating(false));
  }

  return (
    <TreeNotice
      icon="inbox"
      title="Nothing running"
      message={`${kind} is installed, and has no panes yet.`}
    >
      <Button
        icon="plus"
        label="Start a session"
        accessibilityLabel={`Start a session in ${kind}`}
        isBusy={isCreating}
        isDisabled={isStale}
        onPress={createSession}
      />
    </TreeNotice>
  );
}
