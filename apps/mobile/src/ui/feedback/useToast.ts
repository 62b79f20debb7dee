import { createContext, useContext } from 'react';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('useToast was called outside UiProvider');
  return showToast;
}
