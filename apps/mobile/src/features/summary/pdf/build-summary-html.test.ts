import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';
import { buildChart, DIRECTORY } from '@/features/audit/audit.fixtures';
import { buildEntry } from '@/features/drugs/course.fixtures';
import type { SummarySection } from '@/features/summary/summary-sections';
import type { Comment, PatientChart, Signature } from '@/sync/local-records';

import { buildSummaryHtml } from './build-summary-html';
import { toSummaryChart } from './summary-input';

const TIME = '2027-01-09T12:00:00Z';
const STRIKE = { status: 'struck', struckBy: 'nurse', struckReason: 'wrong patient' } as const;
const COMMENT: Comment = { ...buildScoreEntry(1, '2026-12-13'), text: 'Room 12, bed 2' };
const SIGNATURE: Signature = {
  id: 'signature',
  siteId: 'site',
  patientId: 'patient',
  toxicityId: 'toxicity',
  sequence: 2,
  signedBy: 'investigator',
  signerName: 'Investigator',
  signedAt: TIME,
  meaning: 'Reviewed and approved',
  contentHash: 'ab12',
  signedSequence: 1,
};

function buildHtml(
  records: Partial<PatientChart>,
  sections: SummarySection[] = ['adverseEvents', 'drugs', 'timeline'],
) {
  const [study] = DIRECTORY.studies;
  return buildSummaryHtml({
    chart: toSummaryChart(buildChart(records), '5.0'),
    sections,
    origin: {
      study: study!,
      siteName: 'Site',
      authorName: 'Coordinator',
      createdAt: TIME,
      lastSyncedAt: TIME,
    },
    members: DIRECTORY.members,
    auditRows: [],
  });
}

function buildText(...parameters: Parameters<typeof buildHtml>) {
  return buildHtml(...parameters)
    .replace(/<[^>]+>/g, '')
    .replace(/\s+/g, ' ');
}

test('the chart of a summary has no identifier', () => {
  const patient = { ...buildChart().patient, mrnEnc: 'secret', mrnIndex: 'secret', dobEnc: 'secret' };

  expect(JSON.stringify(toSummaryChart(buildChart({ patient }), '5.0'))).not.toContain('secret');
});

test('a section that was not chosen is left out', () => {
  expect(buildText({}, ['drugs'])).not.toContain('Diarrhea');
});

test('a section without records says so', () => {
  expect(buildText({}, ['acute'])).toContain('Seattle (modified Glucksberg) criteria · Not assessed');
});

test('a struck score is listed with its reason', () => {
  const text = buildText({ scoreEntries: [{ ...buildScoreEntry(4, '2026-12-20'), ...STRIKE }] });

  expect(text).toContain('Grade 4 of 20 Dec 2026 Struck by Study Nurse: wrong patient');
});

test('a struck event is crossed out', () => {
  expect(buildHtml({ toxicities: [buildToxicity(STRIKE)] })).toContain('<tr class="struck">');
});

test.each([
  ['comment', { comments: [{ ...COMMENT, ...STRIKE }] }],
  ['dose', { drugCourses: [buildEntry(2, '2027-01-01', { notes: COMMENT.text, ...STRIKE })] }],
])('a struck %s has its reason and not its text', (_name, records) => {
  const text = buildText(records);

  expect(text).toContain('Struck by Study Nurse: wrong patient');
  expect(text).not.toContain(COMMENT.text);
});

test.each([
  ['pending', 'Waiting to sync'],
  ['rejected', 'Not accepted'],
] as const)('a %s entry is marked', (syncState, label) => {
  expect(buildHtml({ comments: [{ ...COMMENT, syncState }] })).toContain(`<span class="tag">${label}</span>`);
});

test('a signature has its name, time and meaning', () => {
  expect(buildText({ signatures: [SIGNATURE] })).toMatch(
    /Electronically signed by Investigator, \d\d Jan 2027, .+ Meaning: Reviewed and approved/,
  );
});

test('an event that changed after its signature is not shown as signed', () => {
  const text = buildText({ signatures: [SIGNATURE], toxicities: [buildToxicity({ sequence: 3 })] });

  expect(text).toContain('An earlier version was signed by Investigator');
  expect(text).not.toContain('Electronically signed');
});

test('no text that a user typed is read as markup', () => {
  const markup = '"</style></title><img src=x>';
  const html = buildHtml({
    patient: { ...buildChart().patient, subjectId: markup },
    toxicities: [buildToxicity({ verbatimTerm: markup })],
    comments: [{ ...COMMENT, text: markup }],
    drugCourses: [buildEntry(2, '2027-01-01', { drug: markup, route: markup, notes: markup })],
  });

  expect(html).not.toContain('<img');
});
