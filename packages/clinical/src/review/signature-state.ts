/** A toxicity or a score entry. A signature covers both, struck scores included, and no comment. */
export interface SignableRecord {
  sequence: number | null;
  syncState: 'synced' | 'pending' | 'rejected';
}

export interface SignedSequence {
  /** The highest sequence of the toxicity and its scores at the time of signing. */
  signedSequence: number;
}

export type SignatureState = 'unsigned' | 'signed' | 'changed';

/** Returns the highest sequence of `toxicity` and `scores`, or null while any of them has an unsent edit. */
export function getSignableSequence(
  toxicity: SignableRecord,
  scores: readonly SignableRecord[],
): number | null {
  let highestSequence = 0;
  for (const { sequence, syncState } of [toxicity, ...scores]) {
    if (sequence === null || syncState !== 'synced') return null;
    highestSequence = Math.max(highestSequence, sequence);
  }
  return highestSequence;
}

export function getSignatureState(
  toxicity: SignableRecord,
  scores: readonly SignableRecord[],
  signatures: readonly SignedSequence[],
): SignatureState {
  if (signatures.length === 0) return 'unsigned';
  const sequence = getSignableSequence(toxicity, scores);
  const isCovered = sequence !== null && signatures.some(({ signedSequence }) => signedSequence >= sequence);
  return isCovered ? 'signed' : 'changed';
}
