import { z } from 'zod';

import { parseCrockfordCode } from '@/crypto/crockford-code';

const NAME_MAX_LENGTH = 120;
const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;
const MAILED_CODE_LENGTH = 12;

export const NEW_PASSWORD_HINT = `At least ${PASSWORD_MIN_LENGTH} characters.`;

export function createTextSchema(maxLength = NAME_MAX_LENGTH): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const emailSchema = z
  .string()
  // Mail apps copy an address as "Name <address>" or as a mailto link.
  .transform((text) =>
    text
      .replace(/^[^<]*<|>\s*$|^\s*mailto:/gi, '')
      .trim()
      .toLowerCase(),
  )
  .pipe(z.email('Enter an e-mail address, like name@hospital.org.'));

const passwordSchema = z
  .string()
  .max(PASSWORD_MAX_LENGTH, `A password has at most ${PASSWORD_MAX_LENGTH} characters.`);
const enteredPasswordSchema = passwordSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordSchema.min(
  PASSWORD_MIN_LENGTH,
  `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
);

const mailedCodeSchema = z
  .string()
  .transform((text) => parseCrockfordCode(text.replace(/^\s*code:/i, ''), MAILED_CODE_LENGTH))
  .pipe(z.string(`Enter the ${MAILED_CODE_LENGTH} letters and digits of the code in the e-mail.`));

export const signInSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });

export const newAccountSchema = z.object({
  displayName: createTextSchema(),
  email: emailSchema,
  password: newPasswordSchema,
});

export const newSiteSchema = z.object({
  name: createTextSchema().min(1, 'Enter the site’s name.'),
  studyName: createTextSchema().min(1, 'Enter the study’s name.'),
});

export const invitationCodeSchema = z.object({ code: mailedCodeSchema });

export const joinSchema = newAccountSchema.extend(invitationCodeSchema.shape);

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({ code: mailedCodeSchema, password: newPasswordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});

export const profileSchema = z.object({ displayName: createTextSchema().min(1, 'Enter your name.') });
