import { MRN_IN_TEXT_MESSAGE } from '@/features/records/schemas/free-text-schema';
import { checkMrn, collectErrors, MRN } from '@/features/records/schemas/schema.fixtures';

import { buildPatient } from '../../../../../dev/testing/patient-fixtures';
import { buildMailDraft, createSummarySchema, getSummaryFormDefaults } from './summary-form';

const PATIENT = buildPatient();
const DEFAULT_VALUES = getSummaryFormDefaults(PATIENT, 'BMT-2701');
const schema = createSummarySchema(checkMrn);

test('the subject refuses the MRN', async () => {
  expect(await collectErrors(schema, { ...DEFAULT_VALUES, subject: `Summary of ${MRN}` })).toEqual({
    subject: MRN_IN_TEXT_MESSAGE,
  });
});

test('a pasted subject becomes one line', async () => {
  const { subject } = await schema.parseAsync({ ...DEFAULT_VALUES, subject: 'Weekly\r\nsummary\n' });

  expect(subject).toBe('Weekly summary');
});

test('a summary needs a section', async () => {
  expect(await collectErrors(schema, { ...DEFAULT_VALUES, sections: [] })).toEqual({
    sections: 'Choose at least one section.',
  });
});

test('an address in To is not repeated in Cc', async () => {
  const recipients = { to: 'nurse@example.org', cc: 'nurse@example.org monitor@example.org' };
  const values = await schema.parseAsync({ ...DEFAULT_VALUES, ...recipients });

  expect(buildMailDraft(PATIENT, values).cc).toEqual(['monitor@example.org']);
});
