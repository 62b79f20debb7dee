import { type Edit } from '@/sync/edits';
import { useSaveEdits } from '@/sync/useSaveEdits';

export interface EditSubmission<Values> {
  buildEdits: (values: Values) => Edit[] | Promise<Edit[]>;
  /** Resolves to false to keep the form open and save nothing. */
  confirmSave?: (values: Values) => Promise<boolean>;
  successMessage: string;
}

/** Returns the `onSubmit` that stores a form's edits in one outbox write. The form closes only after it. */
export function useSubmitEdits<Values>(
  buildEdits: EditSubmission<Values>['buildEdits'],
  confirmSave?: EditSubmission<Values>['confirmSave'],
): (values: Values) => Promise<void | 'keepOpen'> {
  const saveEdits = useSaveEdits();

  return async (values) => {
    if (confirmSave !== undefined && !(await confirmSave(values))) return 'keepOpen';
    return saveEdits(await buildEdits(values));
  };
}
