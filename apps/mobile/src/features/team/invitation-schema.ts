import { z } from 'zod';

import { roleSchema } from '@/api/session-schema';
import { emailSchema } from '@/features/auth/account-schemas';

export const invitationSchema = z.object({ email: emailSchema, role: roleSchema });
