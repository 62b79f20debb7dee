import { parseBirthDate, toCalendarDate, type CalendarDate } from '@graftline/clinical';
import { z } from 'zod';

import { containsMrn, MRN_MAX_LENGTH, normalizeMrn } from '@/crypto/mrn';
import type { Identifiers } from '@/features/patients/identifiers';
import { formatPatientLabel } from '@/features/records/patient-label';
import { addFieldErrors } from '@/features/records/schemas/add-field-errors';
import {
  createOptionalReasonSchema,
  createRequiredTextSchema,
  MRN_IN_TEXT_MESSAGE,
  type MrnCheck,
} from '@/features/records/schemas/free-text-schema';
import { createParsedTextSchema } from '@/features/records/schemas/parsed-text-schema';
import type { Patient } from '@/sync/local-records';

export interface PatientFormInput {
  subjectId: string;
  initials: string;
  studyId: string;
  transplantDate: CalendarDate | null;
  mrn: string;
  birthDate: string;
  reason: string;
}

export interface PatientFormValues
  extends Identifiers, Pick<Patient, 'subjectId' | 'initials' | 'studyId' | 'transplantDate'> {
  reason: string | null;
}

const SUBJECT_ID_MAX_LENGTH = 40;

/** Pasted text can carry characters that make two subject IDs look equal and compare unequal. */
function normalizeSubjectId(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00AD\u200B-\u200F]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');
}

const initialsSchema = z
  .string()
  .overwrite((text) =>
    text
      .replace(/[\s.,-]/g, '')
      .toUpperCase()
      .normalize('NFC'),
  )
  .regex(/^(\p{L}\p{M}{0,3}){2,3}$/u, 'Enter 2 or 3 letters, such as JD.');

const mrnSchema = z
  .string()
  .trim()
  .max(MRN_MAX_LENGTH, `An MRN has at most ${MRN_MAX_LENGTH} characters.`)
  .transform((mrn) => (normalizeMrn(mrn) === '' ? null : mrn));

/** `storedMrnCheck` finds the MRN that the patient already has; the MRN typed in the form is checked here. */
export function createPatientSchema(
  otherPatients: readonly Patient[],
  storedMrnCheck: MrnCheck,
): z.ZodType<PatientFormValues, PatientFormInput> {
  return z
    .object({
      subjectId: z
        .string()
        .overwrite(normalizeSubjectId)
        .pipe(createRequiredTextSchema(SUBJECT_ID_MAX_LENGTH, storedMrnCheck, 'Enter the subject ID.')),
      initials: initialsSchema,
      studyId: z.string(),
      transplantDate: z.string().nullable(),
      mrn: mrnSchema,
      birthDate: createParsedTextSchema((text) => parseBirthDate(text, toCalendarDate(new Date()))),
      reason: createOptionalReasonSchema(storedMrnCheck),
    })
    .superRefine((input, context) => {
      const { subjectId, studyId, mrn, birthDate, transplantDate } = input;

      for (const field of ['subjectId', 'reason'] as const) {
        if (mrn !== null && containsMrn(input[field] ?? '', mrn)) {
          addFieldErrors(context, { [field]: MRN_IN_TEXT_MESSAGE });
        }
      }

      const duplicate = otherPatients.find(
        (patient) =>
          patient.studyId === studyId && patient.subjectId.toUpperCase() === subjectId.toUpperCase(),
      );
      if (duplicate) {
        addFieldErrors(context, {
          subjectId: `${formatPatientLabel(duplicate)} is already in this study. Use another subject ID.`,
        });
      }

      if (birthDate !== null && transplantDate !== null && birthDate > transplantDate) {
        addFieldErrors(context, { birthDate: 'This is after the transplant date. Check both dates.' });
      }
    });
}
