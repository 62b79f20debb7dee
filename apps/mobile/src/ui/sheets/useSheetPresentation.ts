import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetPresentation {
  isVisible: boolean;
  /** Hides the sheet, and calls `onDismissed` when it has left the screen. Only the first call counts. */
  dismiss: (onDismissed: () => void) => void;
  onDismissed: (() => void) | undefined;
}

/**
 * iOS does not present a Modal while another is being dismissed. A sheet therefore reports its outcome only
 * after it has left the screen, and whatever follows is free to open the next one.
 */
export function useSheetPresentation(): SheetPresentation {
  const [dismissal, setDismissal] = useState<{ onDismissed: () => void } | null>(null);

  function dismiss(onDismissed: () => void): void {
    Keyboard.dismiss();
    setDismissal((firstDismissal) => firstDismissal ?? { onDismissed });
  }

  return { isVisible: dismissal === null, dismiss, onDismissed: dismissal?.onDismissed };
}
