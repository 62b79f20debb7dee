import vocabulary from './vocabulary.json';

const STOP_WORDS = new Set(vocabulary.stopWords.split(' '));
const MODIFIER_WORDS = new Set(vocabulary.modifierWords.split(' '));
const LOW_WORDS = new Set(vocabulary.lowWords.split(' '));
const HIGH_WORDS = new Set(vocabulary.highWords.split(' '));

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Returns whether `word` only qualifies a condition, as "left", "acute" and "high" do. */
export function isModifierWord(word: string): boolean {
  return MODIFIER_WORDS.has(word) || LOW_WORDS.has(word) || HIGH_WORDS.has(word) || /^\d+$/.test(word);
}

/** Returns whether `words` describe a low or a high value, judging by the first word that says either. */
function findDirection(words: readonly string[]): 'low' | 'high' | undefined {
  for (const word of words) {
    if (LOW_WORDS.has(word) || word.startsWith('hypo')) return 'low';
    if (HIGH_WORDS.has(word) || word.startsWith('hype') || word.startsWith('hypr')) return 'high';
  }
  return undefined;
}

export function hasOppositeDirections(queryWords: readonly string[], words: readonly string[]): boolean {
  const directions = [findDirection(queryWords), findDirection(words)];
  return directions.includes('low') && directions.includes('high');
}

/**
 * Maps a query word to the other words that it matches. Words of one group match each other (kidney,
 * renal). A narrower word matches its broader word (knee, joint), but not the reverse.
 */
export function buildAlternativesByWord(): Map<string, string[]> {
  const alternativesByWord = new Map<string, string[]>();
  function addAlternatives(words: string[], alternatives: string[]): void {
    for (const word of words)
      alternativesByWord.set(word, alternatives.concat(alternativesByWord.get(word) ?? []));
  }

  for (const group of [vocabulary.lowWords, vocabulary.highWords, ...vocabulary.wordGroups]) {
    const words = group.split(' ');
    addAlternatives(words, words);
  }
  for (const [broaderWords, narrowerWords] of Object.entries(vocabulary.narrowerWords)) {
    addAlternatives(narrowerWords.split(' '), broaderWords.split(' '));
  }
  return alternativesByWord;
}
