import { type CtcaeTerm, requiresVerbatimTerm } from '../catalog';
import frequentTermNames from './frequent-terms.json';
import type { WordMatches } from './match-word';
import type { Phrase, SearchIndex } from './search-index';
import { hasOppositeDirections, isModifierWord } from './vocabulary';

export interface QueryWord {
  text: string;
  matches: WordMatches;
}

interface MatchedWord {
  word: string;
  quality: number;
}

interface Candidate {
  phrase: Phrase;
  /** The phrase's words that matched, one for each matching query word. */
  matchedWords: string[];
  hasOnlyModifiers: boolean;
  /** The sum, over the matching query words, of match quality times weight. */
  wordScore: number;
}

const FREQUENT_TERM_NAMES = new Set(frequentTermNames);

const KIND_FACTORS = { name: 1, equivalent: 0.97, related: 0.95 };
// These two only break ties: a frequent term's synonym stays below another term's name.
const FREQUENT_TERM_FACTOR = 1.02;
const OTHER_TERM_FACTOR = 0.99;
const MODIFIER_WEIGHT = 1.5;
// The share of its score that a phrase loses to its unmatched words, by how much of the query it matches.
const UNMATCHED_WORD_PENALTIES = { wholeQuery: 0.4, partOfQuery: 0.7 };
const MIN_SHARE_OF_BEST_SCORE = 0.35;

function findBestWordByPhrase(index: SearchIndex, matches: WordMatches): Map<Phrase, MatchedWord> {
  const bestWordByPhrase = new Map<Phrase, MatchedWord>();
  matches.forEach((quality, word) => {
    for (const phrase of index.phrasesByWord.get(word) ?? []) {
      if (quality > (bestWordByPhrase.get(phrase)?.quality ?? 0))
        bestWordByPhrase.set(phrase, { word, quality });
    }
  });
  return bestWordByPhrase;
}

function findCandidates(index: SearchIndex, queryWords: QueryWord[]): Candidate[] {
  const candidates = new Map<Phrase, Candidate>();
  for (const { text, matches } of queryWords) {
    const bestWordByPhrase = findBestWordByPhrase(index, matches);
    const isModifier = isModifierWord(text);
    // Inverse document frequency: "potassium" says more about the term than "blood" does.
    const weight = isModifier ? MODIFIER_WEIGHT : Math.log(1 + index.phraseCount / bestWordByPhrase.size);
    bestWordByPhrase.forEach(({ word, quality }, phrase) => {
      const candidate = candidates.get(phrase) ?? {
        phrase,
        matchedWords: [],
        hasOnlyModifiers: true,
        wordScore: 0,
      };
      // In "viral infection" both query words match "infection", which counts once.
      if (candidate.matchedWords.includes(word)) return;
      candidate.matchedWords.push(word);
      candidate.hasOnlyModifiers &&= isModifier;
      candidate.wordScore += quality * weight;
      candidates.set(phrase, candidate);
    });
  }
  return [...candidates.values()];
}

/**
 * Keeps the phrases that contain the whole query, and those that the query contains ("vomiting" in
 * "nausea and vomiting"). A mere overlap counts only when no phrase contains the whole query.
 */
function filterCandidates(index: SearchIndex, queryWords: QueryWord[], candidates: Candidate[]): Candidate[] {
  const queryTexts = queryWords.map((word) => word.text);
  const hasWholeQueryMatch = candidates.some(({ matchedWords }) => matchedWords.length === queryWords.length);
  return candidates.filter(({ phrase, matchedWords, hasOnlyModifiers }) => {
    if (matchedWords.length === queryWords.length) return true;
    const isOverlap = matchedWords.length < phrase.keywordCount;
    if (isOverlap && (hasWholeQueryMatch || hasOnlyModifiers)) return false;
    const nameWords = index.nameWordsByTerm.get(phrase.term) ?? [];
    return !hasOppositeDirections(queryTexts, phrase.words.concat(nameWords));
  });
}

function getTermFactor(term: CtcaeTerm): number {
  if (FREQUENT_TERM_NAMES.has(term.term)) return FREQUENT_TERM_FACTOR;
  return requiresVerbatimTerm(term) ? OTHER_TERM_FACTOR : 1;
}

function scoreCandidate(candidate: Candidate, queryWordCount: number): number {
  const { phrase, matchedWords, wordScore } = candidate;
  const penalty =
    UNMATCHED_WORD_PENALTIES[matchedWords.length === queryWordCount ? 'wholeQuery' : 'partOfQuery'];
  const coverageFactor = 1 - penalty * (1 - matchedWords.length / phrase.keywordCount);
  return wordScore * coverageFactor * KIND_FACTORS[phrase.kind] * getTermFactor(phrase.term);
}

/** Returns the best phrase of each matching term, best first. */
export function rankPhrases(index: SearchIndex, queryWords: QueryWord[]): Phrase[] {
  const bestByTerm = new Map<CtcaeTerm, { phrase: Phrase; score: number }>();
  for (const candidate of filterCandidates(index, queryWords, findCandidates(index, queryWords))) {
    const { phrase } = candidate;
    const score = scoreCandidate(candidate, queryWords.length);
    if (score > (bestByTerm.get(phrase.term)?.score ?? 0)) bestByTerm.set(phrase.term, { phrase, score });
  }
  const rankedPhrases = [...bestByTerm.values()].sort((first, second) => second.score - first.score);
  const minScore = (rankedPhrases[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return rankedPhrases.filter(({ score }) => score >= minScore).map(({ phrase }) => phrase);
}
