import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | undefined>(undefined);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
