// Combining marks, whitespace, punctuation, and the zero-width characters and dashes that pasted text carries.
const IGNORED_CHARACTERS = /[\u0300-\u036F\s.,·_/#\u200B-\u200D\u2010-\u2015\u2212-]/g;

/** Upper-cases `text` and removes its accents and separators. Leading zeros are significant. */
export function toSearchText(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_CHARACTERS, '').toUpperCase();
}
