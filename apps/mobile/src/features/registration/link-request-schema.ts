import { z } from 'zod';

import type { PickedFile } from '@/device/device-services';
import { createTextSchema, emailSchema } from '@/features/auth/account-schemas';

import { BYTES_PER_MEGABYTE } from './file-size';

export const MESSAGE_MAX_LENGTH = 4000;
export const ATTACHMENT_MAX_MEGABYTES = 10;

export const linkRequestSchema = z.object({
  contactName: createTextSchema().min(1, 'Enter the name of the person to contact.'),
  contactEmail: emailSchema,
  systemName: createTextSchema().min(1, 'Enter the record system’s name.'),
  message: z
    .string()
    .trim()
    .min(1, 'Describe what you would like to link.')
    .refine(
      (text) => [...text].length <= MESSAGE_MAX_LENGTH,
      `Use at most ${MESSAGE_MAX_LENGTH} characters.`,
    ),
  attachment: z
    .custom<PickedFile | null>()
    .refine(
      (file) => file === null || file.byteCount <= ATTACHMENT_MAX_MEGABYTES * BYTES_PER_MEGABYTE,
      `This file is over ${ATTACHMENT_MAX_MEGABYTES} MB. Remove it, or choose a smaller one.`,
    ),
});

export type LinkRequestValues = z.infer<typeof linkRequestSchema>;

export function buildLinkRequestBody({ attachment, ...textFields }: LinkRequestValues): FormData {
  const body = new FormData();
  for (const [name, text] of Object.entries(textFields)) body.append(name, text);
  if (attachment !== null) body.append('attachment', attachment.content, attachment.name);
  return body;
}
