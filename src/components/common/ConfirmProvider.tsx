import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext, type Confirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest>();

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => settleRequest(false)}
        >
          <ButtonRow>
            <Button
              variant="secondary"
              label={request.cancelLabel ?? 'Cancel'}
              onPress={() => settleRequest(false)}
            />
            <Button
              variant={request.isDestructive ? 'destructive' : 'primary'}
              label={request.confirmLabel}
              onPress={() => settleRequest(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
