import { randomUUID } from 'node:crypto';

import { buildCreateEdit, type CreateFields, type Edit } from '@/sync/edits';

import { STUDY } from '../../in-memory-server/fixed-site';
import { ChartBuilder } from '../../seed/chart-builder';

function takeCreateEdit(chart: ChartBuilder, recordId: string): Edit {
  const item = chart.takeItems().find((candidate) => candidate.recordId === recordId);
  if (item?.action !== 'create') throw new Error(`chart has no create for recordId ${recordId}`);
  return buildCreateEdit(item.table, recordId, item.payload);
}

export function buildPatientEdit(fields: Partial<CreateFields<'patients'>> = {}): Edit {
  const chart = new ChartBuilder(STUDY.id, fields);
  return takeCreateEdit(chart, chart.patientId);
}

export function buildToxicityEdit(
  { patientId }: Pick<Edit, 'patientId'>,
  fields: Partial<CreateFields<'toxicities'>> = {},
): Edit {
  const chart = new ChartBuilder(STUDY.id, {}, patientId);
  return takeCreateEdit(chart, chart.addAdverseEvent('Nausea', 1, { onsetDate: '2026-12-01', ...fields }));
}

export function buildScoreEdit(
  { patientId, recordId }: Pick<Edit, 'patientId' | 'recordId'>,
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

export function buildCommentEdit(
  { patientId, recordId }: Pick<Edit, 'patientId' | 'recordId'>,
  text = 'Improved with ondansetron',
): Edit {
  return buildCreateEdit('comments', randomUUID(), { patientId, toxicityId: recordId, text });
}

/** Starts a course, or adds an entry to the course `fields.courseId`. */
export function buildDrugEdit(
  { patientId }: Pick<Edit, 'patientId'>,
  fields: Partial<CreateFields<'drugCourses'>> = {},
): Edit {
  const chart = new ChartBuilder(STUDY.id, {}, patientId);
  const edit = takeCreateEdit(chart, chart.addDrugCourse({ startDate: '2026-12-01', ...fields }));
  return fields.courseId === undefined ? edit : { ...edit, recordId: randomUUID() };
}
