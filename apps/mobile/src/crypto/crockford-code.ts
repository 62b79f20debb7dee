export const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/**
 * Reads a code as typed or pasted: in any case, with any separators, and with I or L for 1 and O for 0.
 * Returns null unless it has exactly `length` characters of the alphabet.
 */
export function parseCrockfordCode(input: string, length: number): string | null {
  const code = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  const isValid =
    code.length === length && [...code].every((character) => CROCKFORD_ALPHABET.includes(character));
  return isValid ? code : null;
}
