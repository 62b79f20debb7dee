import { z } from 'zod';

import { emailSchema } from '@/features/auth/account-schemas';

const QUOTED_NAME = /["“][^"“”]*["”]\s*(?=<)/g;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const SURROUNDING_PUNCTUATION = /^["'“‘([]+|["'”’)\].]+$/g;
const ADDRESS_LIKE = /@|\.[a-z]{2}/;

/** Splits a typed or pasted list into what should each be an address, dropping the name of `Name <address>`. */
function splitRecipients(text: string): string[] {
  const entries = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(QUOTED_NAME, '')
    .split(/[;>\n]/);
  return entries
    .flatMap((entry) => {
      const [unbracketedText = '', ...bracketedAddresses] = entry.split('<');
      const words = unbracketedText.split(/[\s,]+/);
      if (bracketedAddresses.length === 0) return words;
      // A name can hold a comma, as in `Nurse, Study`, so only its shape tells a word from a mistyped address.
      return [...words.filter((word) => ADDRESS_LIKE.test(word)), ...bracketedAddresses];
    })
    .map((candidate) => candidate.replace(SURROUNDING_PUNCTUATION, ''))
    .filter((candidate) => candidate !== '');
}

/** The distinct addresses of a list. It may be empty, since the mail app can add recipients from its contacts. */
export const recipientsSchema = z.string().transform((text, context) => {
  const addresses = new Set<string>();
  for (const candidate of splitRecipients(text)) {
    const result = emailSchema.safeParse(candidate);
    if (result.success) addresses.add(result.data);
    else context.addIssue(`“${candidate}” is not an e-mail address. Correct or remove it.`);
  }
  return [...addresses];
});
