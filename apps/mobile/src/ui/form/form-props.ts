import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { IconName } from '@/ui/theme/icons';

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves to `keepOpen` when nothing was saved, as after a declined confirmation. */
  onSubmit: (values: Output) => Promise<void | 'keepOpen'>;
  submitLabel: string;
  submitIcon?: IconName;
  /** Shown in a toast after the save, with haptic feedback. */
  successMessage?: string;
  /** Called once the form no longer asks about discarding its input, so it may navigate. */
  onSaved?: () => void;
  /** Turns an error of `onSubmit`, other than a `FormError`, into the user's words. */
  getErrorMessage?: (error: unknown) => string;
  children: ReactNode;
}

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** The label then remains only as the accessible name. */
  isLabelHidden?: boolean;
}
