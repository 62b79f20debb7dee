import { buildChart, buildEntry, DIRECTORY, type EventFields } from '@/features/audit/audit.fixtures';
import { describeAuditEntry } from '@/features/audit/describe/describe-audit-entry';

import { listRecentEdits } from './recent-edits';
import { findEditHref, findEditResult, getEditHeadline } from './summarize-edit';

const CONTEXT = { chart: buildChart(), directory: DIRECTORY, omitsStruckText: false };
const NEW_TOXICITY: EventFields = { action: 'create', newValue: {} };
const SIGNATURE: EventFields = {
  entityType: 'signatures',
  entityId: 'signature',
  action: 'sign',
  parentId: 'toxicity',
};

function buildScoreEvent(grade: number): EventFields {
  const newValue = { grade, assessedOn: '2026-12-27' };
  return { entityType: 'scoreEntries', entityId: 'score', parentId: 'toxicity', action: 'create', newValue };
}

/** `events` are newest first. */
function listRows(...events: EventFields[]) {
  return listRecentEdits(events.map((event) => buildEntry(event))).map((edit) => ({
    ...getEditHeadline(edit, describeAuditEntry(edit, CONTEXT)),
    result: findEditResult(edit)?.label,
    href: findEditHref(edit),
  }));
}

test('a new toxicity shares a row with its first score and with no later one', () => {
  expect(listRows(buildScoreEvent(3), buildScoreEvent(2), NEW_TOXICITY)).toMatchObject([
    { title: 'Diarrhea graded', result: 'Grade 3' },
    { title: 'Diarrhea added', result: 'Grade 2' },
  ]);
});

test("another user's score has its own row", () => {
  expect(listRows({ ...buildScoreEvent(2), userId: 'coordinator' }, NEW_TOXICITY)).toHaveLength(2);
});

test("one signing of a patient's events is one row that opens the patient's trail", () => {
  expect(listRows(SIGNATURE, SIGNATURE)).toMatchObject([
    { title: '2 adverse events signed', href: '/patients/patient/audit' },
  ]);
});

test('one signing of two patients is two rows', () => {
  expect(listRows(SIGNATURE, { ...SIGNATURE, patientId: 'other patient' })).toHaveLength(2);
});

test('a single signature opens its toxicity', () => {
  expect(listRows(SIGNATURE)).toMatchObject([{ href: '/patients/patient/adverse-events/toxicity' }]);
});

test('a strike that was not applied says so in its title', () => {
  expect(listRows({ action: 'strike', isApplied: false, otherUserId: 'coordinator' })).toMatchObject([
    { title: 'Adverse event struck (not applied)', subject: 'Diarrhea' },
  ]);
});
