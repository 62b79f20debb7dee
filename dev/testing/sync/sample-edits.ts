import { randomUUID } from 'node:crypto';

import { buildCreateEdit, type CreateFields, type Edit } from '@/sync/edits';

import { STUDY } from '../../in-memory-server/fixed-site';

const NAUSEA_CODE = '10028813';

export function buildPatientEdit(fields: Partial<CreateFields<'patients'>> = {}): Edit {
  return buildCreateEdit('patients', randomUUID(), {
    studyId: STUDY.id,
    subjectId: 'S-001',
    initials: 'JD',
    mrnEnc: null,
    mrnIndex: null,
    dobEnc: null,
    transplantDate: null,
    offStudyDate: null,
    offStudyReason: null,
    ...fields,
  });
}

export function buildToxicityEdit(
  { patientId }: Edit,
  fields: Partial<CreateFields<'toxicities'>> = {},
): Edit {
  return buildCreateEdit('toxicities', randomUUID(), {
    patientId,
    termCode: NAUSEA_CODE,
    verbatimTerm: null,
    attribution: 'possible',
    serious: false,
    onsetDate: '2026-12-01',
    resolvedDate: null,
    outcome: null,
    actionTaken: null,
    expectedness: null,
    presentAtBaseline: false,
    seriousCriteria: [],
    awareAt: null,
    reportedAt: null,
    ...fields,
  });
}

export function buildScoreEdit(
  { patientId, recordId }: Edit,
  fields: Partial<CreateFields<'scoreEntries'>> = {},
): Edit {
  return buildCreateEdit('scoreEntries', randomUUID(), {
    patientId,
    toxicityId: recordId,
    grade: 2,
    assessedOn: '2026-12-10',
    ...fields,
  });
}

export function buildCommentEdit({ patientId, recordId }: Edit, text = 'Improved with ondansetron'): Edit {
  return buildCreateEdit('comments', randomUUID(), { patientId, toxicityId: recordId, text });
}

export function buildDrugEdit({ patientId }: Edit, fields: Partial<CreateFields<'drugCourses'>> = {}): Edit {
  const recordId = randomUUID();
  return buildCreateEdit('drugCourses', recordId, {
    patientId,
    courseId: recordId,
    drug: 'Tacrolimus',
    dose: 2,
    unit: 'mg',
    route: 'Oral',
    frequency: 'Twice daily',
    startDate: '2026-12-01',
    stopDate: null,
    targetTrough: null,
    notes: null,
    ...fields,
  });
}
