import type { CtcaeTerm } from '../catalog';
import type { WordMatches } from './match-word';
import type { Phrase, SearchIndex } from './search-index';
import { hasOppositeDirections } from './vocabulary';

interface Candidate {
  phrase: Phrase;
  matchedWordCount: number;
  /** The sum, over the matched query words, of match quality times rarity. */
  wordScore: number;
}

const KIND_FACTORS = { name: 1, equivalent: 0.97, related: 0.93 };
// Small enough that a common term's synonym stays below another term's name.
const COMMON_TERM_FACTOR = 1.02;
/** The share of a score that depends on how much of the phrase the query covers. */
const PHRASE_COVERAGE_WEIGHT = 0.4;
const MIN_SHARE_OF_BEST_SCORE = 0.35;

function findQualityByPhrase(index: SearchIndex, matches: WordMatches): Map<Phrase, number> {
  const qualityByPhrase = new Map<Phrase, number>();
  matches.forEach((quality, word) => {
    for (const phrase of index.phrasesByWord.get(word) ?? []) {
      if (quality > (qualityByPhrase.get(phrase) ?? 0)) qualityByPhrase.set(phrase, quality);
    }
  });
  return qualityByPhrase;
}

function findCandidates(index: SearchIndex, matchesByQueryWord: WordMatches[]): Candidate[] {
  const candidates = new Map<Phrase, Candidate>();
  for (const matches of matchesByQueryWord) {
    const qualityByPhrase = findQualityByPhrase(index, matches);
    // Inverse document frequency: "potassium" says more about the term than "low" does.
    const rarity = Math.log(1 + index.phraseCount / qualityByPhrase.size);
    qualityByPhrase.forEach((quality, phrase) => {
      const candidate = candidates.get(phrase) ?? { phrase, matchedWordCount: 0, wordScore: 0 };
      candidate.matchedWordCount += 1;
      candidate.wordScore += quality * rarity;
      candidates.set(phrase, candidate);
    });
  }
  return [...candidates.values()];
}

/**
 * Keeps the phrases that contain the whole query, and those that the query contains ("vomiting" in
 * "nausea and vomiting"). A mere overlap counts only when no phrase contains the whole query.
 */
function filterCandidates(index: SearchIndex, queryWords: string[], candidates: Candidate[]): Candidate[] {
  const hasCompleteMatch = candidates.some((candidate) => candidate.matchedWordCount === queryWords.length);
  return candidates.filter(({ phrase, matchedWordCount }) => {
    if (matchedWordCount === queryWords.length) return true;
    if (hasCompleteMatch && matchedWordCount < phrase.keywordCount) return false;
    const nameWords = index.nameWordsByTerm.get(phrase.term) ?? [];
    return !hasOppositeDirections(queryWords, [...phrase.words, ...nameWords]);
  });
}

function scoreCandidate(index: SearchIndex, { phrase, matchedWordCount, wordScore }: Candidate): number {
  const uncoveredShare = Math.max(0, 1 - matchedWordCount / phrase.keywordCount);
  const termFactor = index.commonTerms.has(phrase.term) ? COMMON_TERM_FACTOR : 1;
  return wordScore * (1 - PHRASE_COVERAGE_WEIGHT * uncoveredShare) * KIND_FACTORS[phrase.kind] * termFactor;
}

/** Returns the best phrase of each matching term, best first. */
export function rankPhrases(
  index: SearchIndex,
  queryWords: string[],
  matchesByQueryWord: WordMatches[],
): Phrase[] {
  const bestByTerm = new Map<CtcaeTerm, { phrase: Phrase; score: number }>();
  for (const candidate of filterCandidates(index, queryWords, findCandidates(index, matchesByQueryWord))) {
    const { phrase } = candidate;
    const score = scoreCandidate(index, candidate);
    if (score > (bestByTerm.get(phrase.term)?.score ?? 0)) bestByTerm.set(phrase.term, { phrase, score });
  }
  const ranked = [...bestByTerm.values()].sort((first, second) => second.score - first.score);
  const minScore = (ranked[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return ranked.filter(({ score }) => score >= minScore).map(({ phrase }) => phrase);
}
