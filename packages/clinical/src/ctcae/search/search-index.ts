import { type CtcaeTerm, listCtcaeTerms } from '../catalog';
import synonyms from './synonyms.json';
import { buildAlternativesByWord, isStopWord } from './vocabulary';
import { normalizeSpelling, splitWords } from './words';

/** `equivalent` is another name for the term. `related` is a subtype, sign, test or nearest condition. */
export type SynonymKind = 'equivalent' | 'related';

/** A term's name or one of its synonyms. */
export interface Phrase {
  term: CtcaeTerm;
  kind: 'name' | SynonymKind;
  text: string;
  words: string[];
  /** The number of `words` that are not stop words. */
  keywordCount: number;
}

export interface SearchIndex {
  phraseCount: number;
  phrasesByWord: Map<string, Phrase[]>;
  nameWordsByTerm: Map<CtcaeTerm, string[]>;
  alternativesByWord: Map<string, string[]>;
  /** The keys of `phrasesByWord` and `alternativesByWord`. */
  knownWords: string[];
}

const SYNONYMS_BY_TERM_NAME: Record<string, Partial<Record<SynonymKind, string[]>>> = synonyms;

let cachedIndex: SearchIndex | undefined;

function createPhrase(term: CtcaeTerm, kind: Phrase['kind'], text: string): Phrase {
  const words = splitWords(normalizeSpelling(text));
  return { term, kind, text, words, keywordCount: words.length - words.filter(isStopWord).length };
}

function listPhrases(term: CtcaeTerm): Phrase[] {
  const { equivalent = [], related = [] } = SYNONYMS_BY_TERM_NAME[term.term] ?? {};
  return [
    createPhrase(term, 'name', term.term),
    ...equivalent.map((text) => createPhrase(term, 'equivalent', text)),
    ...related.map((text) => createPhrase(term, 'related', text)),
  ];
}

function buildSearchIndex(): SearchIndex {
  const phrases = listCtcaeTerms().flatMap(listPhrases);
  const phrasesByWord = new Map<string, Phrase[]>();
  const nameWordsByTerm = new Map<CtcaeTerm, string[]>();
  for (const phrase of phrases) {
    if (phrase.kind === 'name') nameWordsByTerm.set(phrase.term, phrase.words);
    for (const word of phrase.words) {
      if (isStopWord(word)) continue;
      const wordPhrases = phrasesByWord.get(word);
      if (wordPhrases) wordPhrases.push(phrase);
      else phrasesByWord.set(word, [phrase]);
    }
  }
  const alternativesByWord = buildAlternativesByWord();
  return {
    phraseCount: phrases.length,
    phrasesByWord,
    nameWordsByTerm,
    alternativesByWord,
    knownWords: [...new Set([...phrasesByWord.keys(), ...alternativesByWord.keys()])],
  };
}

/** Builds the index on first use, so that app launch does not pay for it. */
export function getSearchIndex(): SearchIndex {
  cachedIndex ??= buildSearchIndex();
  return cachedIndex;
}

export function isKnownWord(index: SearchIndex, word: string): boolean {
  return index.phrasesByWord.has(word) || index.alternativesByWord.has(word);
}

export function listWordsWithPrefix(index: SearchIndex, prefix: string): string[] {
  return index.knownWords.filter((word) => word.startsWith(prefix));
}
