/** Thrown by a form's `onSubmit` to show `message`, in the user's words, at `fieldName` or above the button. */
export class FormError extends Error {
  readonly fieldName: string | undefined;

  constructor(message: string, fieldName?: string) {
    super(message);
    this.name = 'FormError';
    this.fieldName = fieldName;
  }
}
