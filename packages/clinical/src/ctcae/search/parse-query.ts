import { isKnownWord, listWordsWithPrefix, type SearchIndex } from './search-index';
import { isStopWord } from './vocabulary';
import { normalizeSpelling, splitWords } from './words';

// Bounds the work for pasted text. The longest term name has 84 characters.
const MAX_QUERY_LENGTH = 120;
const MIN_PART_LENGTH = 3;

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;
const GRADE_PATTERN = /\b((grade|gr|g) ?[1-5]|grade [iv]+)\b/gi;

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

/** Separates two words whose space is missing or mistyped, as in "backpain" and "backbpain". */
function splitJoinedWord(index: SearchIndex, word: string): string[] {
  for (let offset = MIN_PART_LENGTH; offset < word.length; offset += 1) {
    const firstPart = word.slice(0, offset);
    if (!isKnownWord(index, firstPart)) continue;
    const secondPart = [word.slice(offset), word.slice(offset + 1)].find(
      (part) => part.length >= MIN_PART_LENGTH && isKnownWord(index, part),
    );
    // "hyperten" is the start of "hypertension", not "hyper" and "TEN".
    if (secondPart && listWordsWithPrefix(index, word).length === 0) return [firstPart, secondPart];
  }
  return [word];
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
  const words = joinSplitWords(index, splitWords(normalizeSpelling(text))).flatMap((word) =>
    splitJoinedWord(index, word),
  );
  const keywords = words.filter((word) => !isStopWord(word));
  // A stop word on its own is the start of a longer word: "an" for "anemia".
  return keywords.length > 0 ? keywords : words;
}
