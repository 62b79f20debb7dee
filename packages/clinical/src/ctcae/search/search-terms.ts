import type { CtcaeTerm } from '../catalog';
import { matchWord } from './match-word';
import { parseQuery } from './parse-query';
import { type QueryWord, rankPhrases } from './rank-phrases';
import { getSearchIndex, type Phrase, type SynonymKind } from './search-index';
import { splitSegments, type TextSegment } from './words';

export type { TextSegment };

export interface CtcaeMatch {
  term: CtcaeTerm;
  termSegments: TextSegment[];
  /** The synonym that led to the term, or null when the term's name explains the match as well. */
  synonym: { kind: SynonymKind; segments: TextSegment[] } | null;
}

const MAX_RESULT_COUNT = 50;

function describeMatch(phrase: Phrase, nameWords: string[], queryWords: QueryWord[]): CtcaeMatch {
  function highlightWords(text: string, words: string[]): TextSegment[] {
    const matchFlags = words.map((word) => queryWords.some(({ matches }) => matches.has(word)));
    return splitSegments(text, matchFlags);
  }
  function countMatchedQueryWords(words: string[]): number {
    return queryWords.filter(({ matches }) => words.some((word) => matches.has(word))).length;
  }

  const { term, kind, text, words } = phrase;
  const needsSynonym = kind !== 'name' && countMatchedQueryWords(words) > countMatchedQueryWords(nameWords);
  return {
    term,
    termSegments: highlightWords(term.term, nameWords),
    synonym: needsSynonym ? { kind, segments: highlightWords(text, words) } : null,
  };
}

/** Builds the search index ahead of the first keystroke. */
export function prepareCtcaeSearch(): void {
  getSearchIndex();
}

/** Returns the terms that match `query`, best first, each with its matched synonym and words. */
export function searchCtcaeMatches(query: string): CtcaeMatch[] {
  const index = getSearchIndex();
  const queryWords = parseQuery(index, query).map((text) => ({ text, matches: matchWord(index, text) }));
  return rankPhrases(index, queryWords)
    .slice(0, MAX_RESULT_COUNT)
    .map((phrase) => describeMatch(phrase, index.nameWordsByTerm.get(phrase.term) ?? [], queryWords));
}

/** Returns the terms that match `query`, best first. */
export function searchCtcaeTerms(query: string): CtcaeTerm[] {
  return searchCtcaeMatches(query).map((match) => match.term);
}
