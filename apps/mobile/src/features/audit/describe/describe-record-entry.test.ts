import { buildChart, buildEntry, DIRECTORY, type EventFields } from '@/features/audit/audit.fixtures';

import { describeAuditEntry, getAuthorName } from './describe-audit-entry';

const CONTEXT = { chart: buildChart(), directory: DIRECTORY, omitsStruckText: false };
const CIPHERTEXT = 'Y2lwaGVydGV4dA==';
const PATIENT = { entityType: 'patients', entityId: 'patient' } as const;
const SCORE = { entityType: 'scoreEntries', entityId: 'score', parentId: 'toxicity' } as const;
const COMMENT = { entityType: 'comments', entityId: 'comment', parentId: 'toxicity' } as const;
const STRIKE = { action: 'strike', field: 'status', oldValue: 'active', newValue: 'struck' } as const;
const DOSE = {
  drug: 'Tacrolimus',
  dose: 1.5,
  unit: 'mg',
  route: 'Oral',
  frequency: 'Twice daily',
  startDate: '2026-12-27',
  stopDate: null,
  targetTrough: null,
  notes: null,
};

const describeEvents = (...events: EventFields[]) => describeAuditEntry(buildEntry(...events), CONTEXT);

describe('a create', () => {
  const describeCreate = (fields: EventFields) => describeEvents({ action: 'create', ...fields });

  test('of a patient lists its values without the identifiers', () => {
    const newValue = {
      subjectId: 'S-001',
      initials: 'JD',
      studyId: 'study',
      mrnEnc: CIPHERTEXT,
      mrnIndex: 'ab12',
    };

    expect(describeCreate({ ...PATIENT, newValue })).toMatchObject({
      title: 'Patient enrolled',
      details: ['Subject ID: S-001', 'Initials: JD', 'Study: BMT-2701', 'MRN: Hidden'],
    });
  });

  test('of a toxicity lists the values that were entered, not the current ones', () => {
    const newValue = { ...CONTEXT.chart.toxicities[0], attribution: 'unlikely' };

    expect(describeCreate({ newValue })).toMatchObject({
      title: 'Adverse event added',
      subject: 'Diarrhea',
      details: ['Onset date: 13 Dec 2026', 'Attribution: Unlikely'],
    });
  });

  test('of a score names its term, grade and date', () => {
    expect(describeCreate({ ...SCORE, newValue: { grade: 3, assessedOn: '2026-12-27' } })).toMatchObject({
      title: 'Score added',
      subject: 'Diarrhea',
      details: ['Grade 3, assessed 27 Dec 2026'],
    });
  });

  test('of a comment has its text', () => {
    expect(describeEvents({ ...COMMENT, action: 'comment', newValue: { text: 'Improving.' } })).toMatchObject(
      {
        title: 'Comment added',
        details: ['Improving.'],
      },
    );
  });

  test('of an acute assessment has its grade, inputs, missing organs and criteria', () => {
    const inputs = { skinBsaPct: 30, bilirubinMgDl: null, stoolMlDay: 1200, pediatricWeightKg: null };
    const findings = { hasBullaeOrDesquamation: false, upperGi: false, hasSeverePainOrIleus: false };
    const stages = { skinStage: 2, liverStage: null, giStage: 2, overallGrade: 3 };
    const newValue = { date: '2026-12-27', criteria: 'magic', ...inputs, ...findings, ...stages };

    expect(describeCreate({ entityType: 'acuteAssessments', newValue }).details).toEqual([
      'Grade III, assessed 27 Dec 2026',
      'Rash 30% · Stool 1,200 mL/day',
      'Liver not assessed.',
      'Criteria: MAGIC',
    ]);
  });

  test('of a chronic assessment has its severity and scores', () => {
    const scores = {
      skin: 1,
      mouth: 1,
      eyes: 0,
      giTract: 0,
      liver: 0,
      lungs: 0,
      jointsFascia: 0,
      genitalTract: 0,
    };
    const newValue = { date: '2026-12-27', scores, fev1Pct: null, nonGvhdOrgans: [], severity: 'mild' };

    expect(describeCreate({ entityType: 'chronicAssessments', newValue }).details).toEqual([
      'Mild, assessed 27 Dec 2026',
      'Skin 1 · Mouth 1',
    ]);
  });

  test('of a first dose has its regimen, trough and notes', () => {
    const newValue = { ...DOSE, targetTrough: '5–10 ng/mL', notes: 'With food' };

    expect(describeCreate({ entityType: 'drugCourses', newValue })).toMatchObject({
      title: 'Dose added',
      details: [
        '1.5 mg · Oral · Twice daily',
        'From 27 Dec 2026',
        'Target trough: 5–10 ng/mL',
        'Notes: With food',
      ],
    });
  });
});

describe('a dose change', () => {
  const DOSE_CHANGE = { entityType: 'drugCourses', action: 'create', field: 'dose', newValue: DOSE } as const;

  test('has the old and the new dose', () => {
    expect(describeEvents({ ...DOSE_CHANGE, oldValue: { dose: 2, unit: 'mg' } })).toMatchObject({
      title: 'Dose changed',
      changes: [{ oldText: '2 mg', newText: '1.5 mg' }],
    });
  });

  test('that keeps the dose is a change of regimen', () => {
    expect(describeEvents({ ...DOSE_CHANGE, oldValue: { dose: 1.5, unit: 'mg' } })).toMatchObject({
      title: 'Regimen changed',
      details: ['1.5 mg · Oral · Twice daily', 'From 27 Dec 2026'],
    });
  });

  test('in conflict names the unseen dose and its author', () => {
    expect(
      describeEvents({ ...DOSE_CHANGE, oldValue: { dose: 1, unit: 'mg' }, otherUserId: 'coordinator' }),
    ).toMatchObject({
      title: 'Dose changed on two phones',
      conflictText: 'Coordinator had entered “1 mg” on another phone.',
    });
  });
});

describe('an update', () => {
  const ATTRIBUTION_UPDATE = { field: 'attribution', oldValue: 'possible', newValue: 'probable' };

  test('has the old and the new value, without the fields that the server derived', () => {
    const cascade = {
      field: 'attributionSetBy',
      oldValue: 'coordinator',
      newValue: 'nurse',
      isCascade: true,
    };

    expect(describeEvents(cascade, ATTRIBUTION_UPDATE)).toMatchObject({
      title: 'Attribution changed',
      changes: [{ oldText: 'Possible', newText: 'Probable' }],
    });
  });

  test.each([
    ['resolvedDate', null, '2026-12-27', 'Marked resolved'],
    ['resolvedDate', '2026-12-27', null, 'Event reopened'],
    ['resolvedDate', '2026-12-27', '2026-12-28', 'Resolved date changed'],
    ['reportedAt', null, '2026-12-27T09:00:00Z', 'Marked reported'],
    ['outcome', null, 'fatal', 'Death recorded'],
  ])('of %s from %s to %s is titled "%s"', (field, oldValue, newValue, expectedTitle) => {
    expect(describeEvents({ field, oldValue, newValue }).title).toBe(expectedTitle);
  });

  test('that confirms the attribution has the confirmed value', () => {
    expect(describeEvents({ ...ATTRIBUTION_UPDATE, action: 'confirm', oldValue: 'probable' })).toMatchObject({
      title: 'Attribution confirmed',
      changes: [],
      details: ['Attribution: Probable (unchanged)'],
    });
  });

  test.each([
    ['a coordinator', CIPHERTEXT],
    ['a monitor', null],
  ])('of the MRN tells %s only that it changed', (_role, value) => {
    const update = { ...PATIENT, oldValue: value, newValue: value };

    expect(describeEvents({ ...update, field: 'mrnIndex' }, { ...update, field: 'mrnEnc' })).toMatchObject({
      title: 'MRN changed',
      changes: [],
      details: ['MRN changed (values hidden)'],
    });
  });
});

describe('a strike', () => {
  test('of a score shows the score', () => {
    expect(describeEvents({ ...SCORE, ...STRIKE })).toMatchObject({
      title: 'Score struck',
      struckText: 'Grade 2, assessed 13 Dec 2026',
    });
  });

  test('of a toxicity counts the records struck with it', () => {
    const cascades = [SCORE, SCORE, COMMENT].map((child) => ({ ...child, ...STRIKE, isCascade: true }));

    expect(describeEvents(...cascades, STRIKE).details).toEqual(['Struck with it: 2 scores and 1 comment']);
  });
});

describe('a signature', () => {
  const newValue = { signerName: 'Investigator', meaning: 'Reviewed and approved' };
  const SIGNATURE = { entityType: 'signatures', action: 'sign', parentId: 'toxicity', newValue } as const;

  test('has its term and meaning', () => {
    expect(describeEvents(SIGNATURE)).toMatchObject({
      title: 'Reviewed and signed',
      subject: 'Diarrhea',
      details: ['Meaning: Reviewed and approved'],
    });
  });

  test('keeps the name that it was made under', () => {
    expect(getAuthorName(buildEntry(SIGNATURE), DIRECTORY)).toBe('Investigator');
  });
});

describe('for a document', () => {
  const text = 'Chart 7700014';

  function describeForDocument(status: 'active' | 'struck', event: EventFields) {
    const chart = buildChart({
      comments: [{ ...CONTEXT.chart.scoreEntries[0]!, id: 'comment', status, text }],
    });
    return JSON.stringify(
      describeAuditEntry(buildEntry(event), { ...CONTEXT, chart, omitsStruckText: true }),
    );
  }

  test('the text of an active comment is kept', () => {
    expect(describeForDocument('active', { ...COMMENT, action: 'comment', newValue: { text } })).toContain(
      text,
    );
  });

  test.each<[string, EventFields]>([
    ['the create of a struck comment', { ...COMMENT, action: 'comment', newValue: { text } }],
    ['the strike of a comment', { ...COMMENT, ...STRIKE }],
    [
      'a dose that is not on the phone',
      { entityType: 'drugCourses', action: 'create', newValue: { ...DOSE, notes: text } },
    ],
  ])('%s omits its free text', (_name, event) => {
    expect(describeForDocument('struck', event)).not.toContain(text);
  });
});
