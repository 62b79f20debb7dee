import type { ParseResult } from '@graftline/clinical';

// The check digit covers the card issuer prefix of U.S. health care, which an NPI omits.
const ISSUER_PREFIX = '80840';

function hasValidLuhnChecksum(digits: string): boolean {
  const terms = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2));
  return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
}

/** Reads a National Provider Identifier as typed. Blank text is null. */
export function parseNpi(text: string): ParseResult<string | null> {
  const npi = text.replace(/[\s-]/g, '');
  if (npi === '') return { isValid: true, value: null };
  if (!/^\d{10}$/.test(npi)) return { isValid: false, message: 'An NPI has 10 digits.' };
  if (!hasValidLuhnChecksum(ISSUER_PREFIX + npi))
    return { isValid: false, message: 'This is not a valid NPI. Check for a mistyped digit.' };
  return { isValid: true, value: npi };
}
