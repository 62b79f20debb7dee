import { useEffect, useEffectEvent } from 'react';

import type { SubmissionStatus } from './useFormSubmission';

/** Calls `onSaved` once, after the render in which the form stopped guarding its input. */
export function useSavedEffect(status: SubmissionStatus, onSaved: () => void): void {
  const reportSave = useEffectEvent(onSaved);
  useEffect(() => {
    if (status === 'saved') reportSave();
  }, [status]);
}
