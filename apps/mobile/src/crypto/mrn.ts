export const MRN_MAX_LENGTH = 32;

// A shorter MRN would match ordinary doses and laboratory values.
const MIN_DETECTED_LENGTH = 5;
// Pasted text carries soft hyphens, zero-width characters and text direction marks.
const INVISIBLE_CHARACTERS = '\\u00AD\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069';
const DASHES = '\\u2010-\\u2015\\u2212\\-';
const SEPARATOR = `[\\s${INVISIBLE_CHARACTERS}${DASHES}]`;

function foldCase(text: string): string {
  return text.normalize('NFKC').toUpperCase();
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function buildSeparatedPattern(text: string): string {
  return [...text].map(escapeRegExp).join(`${SEPARATOR}*`);
}

/** Upper-cases `mrn` and removes its spaces and hyphens. Leading zeros are significant. */
export function normalizeMrn(mrn: string): string {
  return foldCase(mrn).replace(new RegExp(SEPARATOR, 'g'), '');
}

/**
 * Whether `text` has `mrn` as a whole token, in any case and with any spaces or hyphens inside it. People omit
 * leading zeros, so any number of them matches if the rest of `mrn` is long enough to detect.
 */
export function containsMrn(text: string, mrn: string): boolean {
  const normalizedMrn = normalizeMrn(mrn);
  if (normalizedMrn.length < MIN_DETECTED_LENGTH) return false;

  const unpaddedMrn = normalizedMrn.replace(/^0+/, '');
  const mrnPattern =
    unpaddedMrn.length < MIN_DETECTED_LENGTH
      ? buildSeparatedPattern(normalizedMrn)
      : `0*${buildSeparatedPattern(unpaddedMrn)}`;
  return new RegExp(`(^|[^A-Z0-9])(MRN)?${mrnPattern}($|[^A-Z0-9])`).test(foldCase(text));
}
