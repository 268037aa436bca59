import { useState } from 'react';

import { useStores } from '../../hooks/useStores';
import type { LoadFailure } from '../../store/persistence/loadStores';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { StateView } from '../common/StateView';

interface StorageFailureViewProps {
  failure: LoadFailure;
  onRetry(): Promise<void>;
}

function describeLoadFailure({ code }: LoadFailure): string {
  if (code === 'newerVersion') {
    return 'A newer version of Beckon saved them. Update the app to use them again.';
  }
  if (code === 'invalidData') return 'The saved data is damaged. Beckon has left it as it is.';
  return 'This device’s storage did not respond. Nothing has been changed.';
}

/** Confirms in place, because the app's dialogs and messages are not mounted yet. */
export function StorageFailureView({ failure, onRetry }: StorageFailureViewProps) {
  const { lockStore } = useStores();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { subject, store } = failure;
  const details = errorMessage && <FieldError message={errorMessage} />;

  function showConfirmation(isVisible: boolean) {
    setErrorMessage(undefined);
    setIsConfirmingReset(isVisible);
  }

  async function retryLoad() {
    await onRetry();
    setErrorMessage('Beckon tried again, with the same result.');
  }

  async function resetStore() {
    // The lock is not on screen yet, and resetting the settings would turn it off.
    if ((await lockStore.getState().authenticate(`Reset ${subject}`)) === 'failure') return;
    try {
      await store.reset();
      await onRetry();
    } catch {
      setErrorMessage('The copy could not be saved, so nothing was reset. Restart this device.');
    }
  }

  if (isConfirmingReset) {
    return (
      <StateView
        icon="rotate-ccw"
        isError
        title={`Reset your ${subject}?`}
        message={`Beckon starts again without your saved ${subject}. A copy of the old data stays on this device.`}
        details={details}
      >
        <Button variant="destructive" label="Reset" onPress={resetStore} />
        <Button variant="secondary" label="Cancel" onPress={() => showConfirmation(false)} />
      </StateView>
    );
  }
  return (
    <StateView
      icon="database"
      isError
      title={`Your ${subject} could not be read`}
      message={describeLoadFailure(failure)}
      details={details}
    >
      <Button icon="refresh-cw" label="Try again" onPress={retryLoad} />
      <Button
        variant="plainDestructive"
        label={`Reset ${subject}`}
        onPress={() => showConfirmation(true)}
      />
    </StateView>
  );
}
