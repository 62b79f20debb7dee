import { expoCryptoPrimitives as primitives } from './expo-crypto-primitives';
import {
  computeLookupId,
  formatUnlockCode,
  generateUnlockCode,
  parseUnlockCode,
  unwrapSiteKey,
  wrapSiteKey,
} from './unlock-code';

// Computed with node:crypto alone. Recovery codes stop working if these values stop matching.
const SITE_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const CODE = '0123456789ABCDEFGHJK';
const LOOKUP_ID = '9462d41aa7b276c72561495ef27118073ef1ee0feb55497f328f8ca0075dd6a9';
const WRAPPED_KEY = 'AQcHBwcHBwcHBwcHB4Q73uqs+yDnKpbv6wwt65gNRS/PV9boA1kc+cMMbvmjYwPi86QfFMRh2s/JO6ExIg==';

test('a generated code is 20 Crockford base-32 characters', () => {
  expect(generateUnlockCode(primitives)).toMatch(/^[0-9A-HJKMNP-TV-Z]{20}$/);
});

test('generated codes do not repeat', () => {
  const codes = Array.from({ length: 100 }, () => generateUnlockCode(primitives));

  expect(new Set(codes).size).toBe(100);
});

test('a code is shown in groups of four', () => {
  expect(formatUnlockCode(CODE)).toBe('0123 4567 89AB CDEF GHJK');
});

test.each([
  ['hyphens', '0123-4567-89AB-CDEF-GHJK'],
  ['lower case and spaces', ' 0123 4567 89ab cdef ghjk\n'],
  ['dashes from a word processor', '0123–4567–89AB—CDEF‑GHJK'],
  ['O for 0 and I for 1', 'OI23456789ABCDEFGHJK'],
  ['o for 0 and l for 1', 'ol23456789ABCDEFGHJK'],
])('a code typed with %s is accepted', (_, input) => {
  expect(parseUnlockCode(input)).toBe(CODE);
});

test.each([
  ['19 characters', CODE.slice(1)],
  ['21 characters', `${CODE}0`],
  ['a U', `U${CODE.slice(1)}`],
])('a code with %s is refused', (_, input) => {
  expect(parseUnlockCode(input)).toBeNull();
});

test('the lookup id matches the test vector', async () => {
  expect(await computeLookupId(primitives, CODE)).toBe(LOOKUP_ID);
});

test('the test vector unwraps to its site key', async () => {
  expect(await unwrapSiteKey(primitives, CODE, WRAPPED_KEY)).toEqual(SITE_KEY);
});

test('a wrapped key unwraps with its code in display form', async () => {
  const { wrappedKey } = await wrapSiteKey(primitives, CODE, SITE_KEY);

  expect(await unwrapSiteKey(primitives, formatUnlockCode(CODE), wrappedKey)).toEqual(SITE_KEY);
});

test('a wrapped key does not unwrap with another code', async () => {
  await expect(unwrapSiteKey(primitives, generateUnlockCode(primitives), WRAPPED_KEY)).rejects.toBeDefined();
});
