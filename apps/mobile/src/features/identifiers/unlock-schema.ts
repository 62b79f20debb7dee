import { z } from 'zod';

import { parseUnlockCode, UNLOCK_CODE_LENGTH } from '@/crypto/unlock-code';

export const unlockSchema = z.object({
  code: z
    .string()
    .transform(parseUnlockCode)
    .pipe(z.string(`Check the code. It has ${UNLOCK_CODE_LENGTH} letters and digits, and never a U.`)),
});
