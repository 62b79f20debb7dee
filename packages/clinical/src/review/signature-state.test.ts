import { getSignableSequence, getSignatureState } from './signature-state';

const TOXICITY = { sequence: 4, syncState: 'synced' } as const;
const SCORE = { sequence: 5, syncState: 'synced' } as const;
const SIGNATURE = { signedSequence: 5 };

test('the signable sequence is the highest of the toxicity and its scores', () => {
  expect(getSignableSequence(TOXICITY, [{ ...SCORE, sequence: 9 }, SCORE])).toBe(9);
});

test('a toxicity with an unsent score has no signable sequence', () => {
  expect(getSignableSequence(TOXICITY, [{ sequence: null, syncState: 'pending' }])).toBeNull();
});

test('a toxicity without a signature is unsigned', () => {
  expect(getSignatureState(TOXICITY, [SCORE], [])).toBe('unsigned');
});

test('a signature of the highest sequence is current', () => {
  expect(getSignatureState(TOXICITY, [SCORE], [SIGNATURE])).toBe('signed');
});

test('a later score changes a signed toxicity', () => {
  expect(getSignatureState(TOXICITY, [SCORE, { ...SCORE, sequence: 7 }], [SIGNATURE])).toBe('changed');
});

test('an unsent edit changes a signed toxicity', () => {
  expect(getSignatureState({ ...TOXICITY, syncState: 'pending' }, [SCORE], [SIGNATURE])).toBe('changed');
});

test('a second signature covers the change', () => {
  const signatures = [SIGNATURE, { signedSequence: 7 }];

  expect(getSignatureState({ ...TOXICITY, sequence: 7 }, [SCORE], signatures)).toBe('signed');
});
