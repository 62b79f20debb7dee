import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Toast } from './Toast';
import { ToastContext } from './useToast';

const TOAST_DURATION_MS = 2500;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // An object, so that repeating a message restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (toast === null) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}
