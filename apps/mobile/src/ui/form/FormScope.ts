import { createContext } from 'react';
import type { View } from 'react-native';

/** What a field needs from the form around it. */
export interface FormScope {
  /** Returns the function that unregisters the field. */
  registerField: (name: string, view: View) => () => void;
  focusField: (name: string) => void;
  submitForm: () => void;
}

export const FormScopeContext = createContext<FormScope | null>(null);
