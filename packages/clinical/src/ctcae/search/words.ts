const WORD_PATTERN = /[a-z0-9]+/gi;

/** Applied to the catalog and to queries alike, so a rule that also alters an American word is harmless. */
const BRITISH_SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/ae(?=[cdms])/g, 'e'], // anaemia, caecum
  [/(\b|o|ph)oe(?=d|so|s$)/g, '$1e'], // oedema, oesophagus
  [/(\b[cf]|rh|pn)oe/g, '$1e'], // foetal, diarrhoea
  [/(behavi|col|lab|od|tum)our/g, '$1or'], // tumour
  [/([ln])is(ed|ation|ing)\b/g, '$1iz$2'], // generalised
  [/leuc/g, 'leuk'], // leucopenia
];

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Converts `text` to lower case and American spelling, without changing its word boundaries. */
export function normalizeSpelling(text: string): string {
  return BRITISH_SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
}

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/** Splits `text` into segments. `matchFlags[i]` says whether the word at index i of `splitWords(text)` matched. */
export function splitSegments(text: string, matchFlags: readonly boolean[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const word of [...text.matchAll(WORD_PATTERN)].filter((_, wordIndex) => matchFlags[wordIndex])) {
    segments.push({ text: text.slice(offset, word.index), isMatch: false }, { text: word[0], isMatch: true });
    offset = word.index + word[0].length;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
