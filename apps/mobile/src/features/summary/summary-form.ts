import { formatList } from '@graftline/clinical';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { MailDraft } from '@/device/device-services';
import { formatPatientLabel } from '@/features/records/patient-label';
import { createRequiredTextSchema, type MrnCheck } from '@/features/records/schemas/free-text-schema';
import type { Patient } from '@/sync/local-records';

import { recipientsSchema } from './recipients-schema';
import { SECTION_TITLES, SUMMARY_SECTIONS, type SummarySection } from './summary-sections';

const SUBJECT_MAX_LENGTH = 200;

export interface SummaryFormInput {
  to: string;
  cc: string;
  subject: string;
  sections: SummarySection[];
}

export interface SummaryFormValues extends Pick<MailDraft, 'to' | 'cc' | 'subject'> {
  sections: SummarySection[];
}

export type SummaryFormControl = Control<SummaryFormInput, unknown, SummaryFormValues>;

export function createSummarySchema(mrnCheck: MrnCheck): z.ZodType<SummaryFormValues, SummaryFormInput> {
  return z.object({
    to: recipientsSchema,
    cc: recipientsSchema,
    subject: z
      .string()
      // A line break would end the mail header.
      .transform((text) => text.replace(/\s+/g, ' '))
      .pipe(createRequiredTextSchema(SUBJECT_MAX_LENGTH, mrnCheck, 'Enter a subject.')),
    sections: z.array(z.enum(SUMMARY_SECTIONS)).min(1, 'Choose at least one section.'),
  });
}

/** Every section that works offline is chosen. */
export function getSummaryFormDefaults(patient: Patient, studyCode: string): SummaryFormInput {
  return {
    to: '',
    cc: '',
    subject: `${studyCode}: summary of ${patient.subjectId}`,
    sections: SUMMARY_SECTIONS.filter((section) => section !== 'audit'),
  };
}

export function buildMailDraft(
  patient: Patient,
  { to, cc, subject, sections }: SummaryFormValues,
): Omit<MailDraft, 'attachment'> {
  const contents = formatList(sections.map((section) => SECTION_TITLES[section]));
  return {
    to,
    cc: cc.filter((address) => !to.includes(address)),
    subject,
    body: `The summary of subject ${formatPatientLabel(patient)} is attached.\n\nContents: ${contents}.`,
  };
}
