import type { Role, Schemas, User } from '@/api/api-types';

import { TEST_LOGINS } from '../test-logins';

export type FixedUser = User & { siteId: string; role: Role };

export const SITE = { id: '00000000-0000-4000-8000-000000000001', name: 'Transplant Research Unit' };

export const SITE_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);

export const STUDY: Schemas['Study'] = {
  id: '00000000-0000-4000-8000-000000000002',
  siteId: SITE.id,
  name: 'GVHD Prophylaxis Study',
  protocolNo: 'BMT-2701',
  ctcaeVersion: '5.0',
  acuteCriteria: 'seattle',
  sequence: 1,
};

export const USERS = Object.fromEntries(
  TEST_LOGINS.map((login, index) => [
    login.role,
    { ...login, id: `00000000-0000-4000-8000-00000000001${index}`, siteId: SITE.id },
  ]),
) as Record<Role, FixedUser>;
