import type { TextInputProps } from 'react-native';

/** Keeps autofill and the keyboard's suggestions away from text that identifies a patient. */
export const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
} satisfies TextInputProps;
