import { z } from 'zod';

import { ConnectionError } from './api-errors';
import type { Session } from './api-types';

export const roleSchema = z.enum(['coordinator', 'investigator', 'admin', 'monitor']);

export const sessionSchema: z.ZodType<Session> = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    siteId: z.string().nullable(),
    role: roleSchema.nullable(),
  }),
});

/** Keeps JSON from anything but the API from replacing a working session. */
export function parseSessionReply(reply: unknown): Session {
  const result = sessionSchema.safeParse(reply);
  if (!result.success) throw new ConnectionError('unexpectedReply');
  return result.data;
}
