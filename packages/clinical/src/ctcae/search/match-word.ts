import { isKnownWord, listWordsWithPrefix, type SearchIndex } from './search-index';
import { hasOppositeDirections } from './vocabulary';

/** The indexed words that one query word matches, each with a match quality from 0 to 1. */
export type WordMatches = Map<string, number>;

const EXACT_QUALITY = 1;
const INFLECTION_QUALITY = 0.96;
const PREFIX_QUALITY = 0.75;
const TYPO_QUALITY = 0.7;
const STEM_QUALITY = 0.65;
const TYPO_IN_PREFIX_QUALITY = 0.5;
const ALTERNATIVE_FACTOR = 0.9;

// Shorter words are mostly abbreviations, where one edit gives another abbreviation (ALT, AST).
const MIN_TYPO_LENGTH = 4;
const MIN_TYPO_IN_PREFIX_LENGTH = 5;
const MIN_STEM_LENGTH = 3;
// The alternatives of every word with a shorter prefix would cover most of the index.
const MIN_PREFIX_LENGTH_FOR_ALTERNATIVES = 3;

const INFLECTION_SUFFIXES = ['', 'e', 's', 'es', 'ed', 'ing', 'y', 'ies', 'ia', 'ic', 'ness'];
const DERIVED_WORD_PATTERN = /^(.{4,}?)(?:ae|al|ation|ed|ic|ing|ion|ive|ness|ous|tic|us)$/;

/** Lists the forms that `word` could have with another suffix, such as "anemic" for "anemia". */
function listInflections(word: string): string[] {
  return INFLECTION_SUFFIXES.filter((suffix) => word.endsWith(suffix))
    .map((suffix) => word.slice(0, word.length - suffix.length))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH)
    .flatMap((stem) => INFLECTION_SUFFIXES.map((suffix) => stem + suffix));
}

/** Builds a regular expression source for `word` with one insertion, deletion, substitution or transposition. */
function buildTypoPattern(word: string): string {
  const variants = [...word].flatMap((letter, letterIndex) => {
    const before = word.slice(0, letterIndex);
    const after = word.slice(letterIndex + 1);
    return [
      `${before}.${letter}${after}`,
      `${before}.?${after}`,
      `${before}${after.slice(0, 1)}${letter}${after.slice(1)}`,
    ];
  });
  return `(?:${variants.join('|')})`;
}

function findLiteralMatches(index: SearchIndex, queryWord: string): WordMatches {
  const matches: WordMatches = new Map();
  for (const word of listWordsWithPrefix(index, queryWord)) matches.set(word, PREFIX_QUALITY);
  for (const word of listInflections(queryWord)) {
    if (isKnownWord(index, word)) matches.set(word, INFLECTION_QUALITY);
  }
  if (isKnownWord(index, queryWord)) matches.set(queryWord, EXACT_QUALITY);
  return matches;
}

function findTypoMatches(index: SearchIndex, queryWord: string): WordMatches {
  const matches: WordMatches = new Map();
  if (queryWord.length < MIN_TYPO_LENGTH) return matches;

  const prefixPattern = new RegExp(`^${buildTypoPattern(queryWord)}`);
  const wordPattern = new RegExp(`${prefixPattern.source}$`);
  for (const word of index.knownWords.filter((knownWord) => prefixPattern.test(knownWord))) {
    if (hasOppositeDirections([queryWord], [word])) continue;
    if (wordPattern.test(word)) matches.set(word, TYPO_QUALITY);
    else if (queryWord.length >= MIN_TYPO_IN_PREFIX_LENGTH) matches.set(word, TYPO_IN_PREFIX_QUALITY);
  }
  return matches;
}

/** Finds other words of the same stem, such as "acidosis" for "acidotic". */
function findStemMatches(index: SearchIndex, queryWord: string): WordMatches {
  const stem = DERIVED_WORD_PATTERN.exec(queryWord)?.[1];
  const words = stem ? listWordsWithPrefix(index, stem) : [];
  return new Map(words.map((word) => [word, STEM_QUALITY]));
}

function addAlternatives(index: SearchIndex, queryWord: string, directMatches: WordMatches): WordMatches {
  const matches = new Map(directMatches);
  directMatches.forEach((quality, word) => {
    if (word !== queryWord && queryWord.length < MIN_PREFIX_LENGTH_FOR_ALTERNATIVES) return;
    for (const alternative of index.alternativesByWord.get(word) ?? []) {
      matches.set(alternative, Math.max(quality * ALTERNATIVE_FACTOR, matches.get(alternative) ?? 0));
    }
  });
  return matches;
}

/** Tries typos only when `queryWord` matches nothing as typed, so a typo never competes with an exact match. */
export function matchWord(index: SearchIndex, queryWord: string): WordMatches {
  const literalMatches = findLiteralMatches(index, queryWord);
  if (literalMatches.size > 0) return addAlternatives(index, queryWord, literalMatches);
  const approximateMatches = [...findStemMatches(index, queryWord), ...findTypoMatches(index, queryWord)];
  return addAlternatives(index, queryWord, new Map(approximateMatches));
}
