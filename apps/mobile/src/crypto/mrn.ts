export const MRN_MAX_LENGTH = 32;

// A shorter MRN would match ordinary doses and laboratory values.
const MINIMUM_DETECTED_LENGTH = 5;
// Whitespace, zero-width characters, and the hyphens and dashes that pasted text carries.
const SEPARATOR = '[\\s\\u200B-\\u200D\\u00AD\\u2010-\\u2015\\u2212-]';

function foldCase(text: string): string {
  return text.normalize('NFKC').toUpperCase();
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Upper-cases `mrn` and removes its spaces and hyphens. Leading zeros are significant. */
export function normalizeMrn(mrn: string): string {
  return foldCase(mrn).replace(new RegExp(SEPARATOR, 'g'), '');
}

/** Whether `text` has `mrn` as a whole token, in any case and with any spaces or hyphens inside it. */
export function containsMrn(text: string, mrn: string): boolean {
  const characters = [...normalizeMrn(mrn)];
  if (characters.length < MINIMUM_DETECTED_LENGTH) return false;

  const mrnPattern = characters.map(escapeRegExp).join(`${SEPARATOR}*`);
  return new RegExp(`(^|[^A-Z0-9])(MRN)?${mrnPattern}($|[^A-Z0-9])`).test(foldCase(text));
}
