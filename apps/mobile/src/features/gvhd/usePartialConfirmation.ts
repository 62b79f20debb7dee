import { useConfirm } from '@/ui/sheets/useConfirm';

/** The returned function takes the sentence that names the missing organs, or null for a complete assessment. */
export function usePartialConfirmation(): (missingOrgansText: string | null) => Promise<boolean> {
  const confirm = useConfirm();

  return async (missingOrgansText) =>
    missingOrgansText === null ||
    confirm({
      title: 'Save a partial assessment?',
      message: `${missingOrgansText} The true result could be higher, so the assessment will be marked as partial.`,
      confirmLabel: 'Save as partial',
      cancelLabel: 'Keep editing',
    });
}
