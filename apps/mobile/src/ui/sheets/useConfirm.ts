import { createContext, useContext, type ReactNode } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  details?: ReactNode;
}

/** Resolves after the sheet has left the screen: to true only if the user confirmed. */
export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export interface ConfirmationRouter {
  confirm: Confirm;
  /** Returns the function that unregisters the host. */
  registerHost: (host: Confirm) => () => void;
}

export const ConfirmationContext = createContext<ConfirmationRouter | null>(null);

export function useConfirmationRouter(): ConfirmationRouter {
  const confirmationRouter = useContext(ConfirmationContext);
  if (confirmationRouter === null) throw new Error('ConfirmationContext was read outside UiProvider');
  return confirmationRouter;
}

export function useConfirm(): Confirm {
  return useConfirmationRouter().confirm;
}
