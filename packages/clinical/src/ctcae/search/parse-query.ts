import { isKnownWord, type SearchIndex } from './search-index';
import { isStopWord } from './vocabulary';
import { normalizeSpelling, splitWords } from './words';

// Bounds the work for pasted text. The longest term name has 84 characters.
const MAX_QUERY_LENGTH = 120;

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;
const GRADE_PATTERN = /\b(grade|gr|g) ?([1-5]|i{1,3}|iv)\b/gi;

/** Rejoins a word that was typed in two parts, such as "hypo kalemia". */
function joinSplitWords(index: SearchIndex, words: string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1) ?? '';
    const areBothKnown = isKnownWord(index, previousWord) && isKnownWord(index, word);
    if (!areBothKnown && isKnownWord(index, previousWord + word))
      joinedWords.splice(-1, 1, previousWord + word);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** Returns the normalized words of `query` that take part in matching. */
export function parseQuery(index: SearchIndex, query: string): string[] {
  const text = query
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(GRADE_PATTERN, '');
  const words = joinSplitWords(index, splitWords(normalizeSpelling(text)));
  const keywords = words.filter((word) => !isStopWord(word));
  // A stop word on its own is the start of a longer word: "an" for "anemia".
  return keywords.length > 0 ? keywords : words;
}
