import { useToast } from '@/ui/feedback/useToast';

/** Returns the function that awaits an engine write and tells the user if the phone could not store it. */
export function useStorageAction(): (write: Promise<void>, successMessage?: string) => Promise<void> {
  const showToast = useToast();
  return async (write, successMessage) => {
    try {
      await write;
      if (successMessage !== undefined) showToast(successMessage);
    } catch {
      showToast('Could not save on this phone. Free some storage and try again.');
    }
  };
}
