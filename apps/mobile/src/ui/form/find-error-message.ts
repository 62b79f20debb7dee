/** Returns the first message in react-hook-form's tree of errors. */
export function findErrorMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}
