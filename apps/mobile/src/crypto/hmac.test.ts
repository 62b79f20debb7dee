import { createHmac } from 'node:crypto';

import { encodeHex } from './bytes';
import { expoCryptoPrimitives } from './expo-crypto-primitives';
import { computeHmac } from './hmac';

describe.each([0, 20, 32, 63, 64, 65, 131])('with a key of %i bytes', (keyByteCount) => {
  const key = Uint8Array.from({ length: keyByteCount }, (_, index) => 255 - index);

  test.each([
    ['an empty', ''],
    ['a non-ASCII', 'Nº 4481207 🩸'],
    ['a multi-block', 'A'.repeat(200)],
  ])('the HMAC of %s message equals node:crypto’s', async (_, message) => {
    const expectedHmac = createHmac('sha256', key).update(message).digest('hex');

    expect(encodeHex(await computeHmac(expoCryptoPrimitives, key, message))).toBe(expectedHmac);
  });
});
