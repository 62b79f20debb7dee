import { z } from 'zod';

import type { Schemas } from '@/api/api-types';
import { createTextSchema } from '@/features/auth/account-schemas';
import { createParsedTextSchema } from '@/features/records/schemas/parsed-text-schema';

import { parseNpi } from './npi';

export const registrationSchema = z
  .object({
    name: createTextSchema().min(1, 'Enter your name.'),
    role: createTextSchema().min(1, 'Enter your role, like Research nurse.'),
    organization: createTextSchema().min(1, 'Enter your organization.'),
    npi: createParsedTextSchema(parseNpi),
    confirmedMatch: z.object({ npi: z.string(), providerName: z.string() }).nullable(),
    newsletterOptIn: z.boolean(),
    updatesOptIn: z.boolean(),
  })
  .transform(({ confirmedMatch, ...fields }): Schemas['RegistrationRequest'] => ({
    ...fields,
    // A confirmation holds only for the NPI that was looked up.
    providerName: confirmedMatch?.npi === fields.npi ? confirmedMatch.providerName : null,
  }));

export type RegistrationInput = z.input<typeof registrationSchema>;

export function getRegistrationDefaults(registration: Partial<Schemas['Registration']>): RegistrationInput {
  const {
    name = '',
    role = '',
    organization = '',
    npi,
    providerName,
    newsletterOptIn = false,
    updatesOptIn = false,
  } = registration;
  const confirmedMatch = npi && providerName ? { npi, providerName } : null;
  return { name, role, organization, npi: npi ?? '', confirmedMatch, newsletterOptIn, updatesOptIn };
}
