import { isFutureDate } from '@graftline/clinical';
import { z } from 'zod';

// Each rule reads the clock when it runs, so a form that stays open past midnight accepts the new day.

export const optionalPastDateSchema = z
  .string()
  .refine((date) => !isFutureDate(date, new Date()), 'Choose today or an earlier date.')
  .nullable();

export const pastDateSchema = optionalPastDateSchema.pipe(z.string('Choose a date.'));

/** An ISO 8601 timestamp. */
export const optionalPastTimeSchema = z
  .string()
  .refine((timestamp) => Date.parse(timestamp) <= Date.now(), 'Choose a time that is not in the future.')
  .nullable();

export const pastTimeSchema = optionalPastTimeSchema.pipe(z.string('Choose a date and time.'));
