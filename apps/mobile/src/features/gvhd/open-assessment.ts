import { router } from 'expo-router';

import { getRecordHref } from '@/features/records/record-routes';

import { type AssessmentView } from './assessment-view';

const FORM_PATHS: Record<AssessmentView['table'], string> = {
  acuteAssessments: '/forms/acute-assessment',
  chronicAssessments: '/forms/chronic-assessment',
};

/** With `sourceId`, the form starts with the date and values of that assessment. */
export function openAssessmentForm(
  table: AssessmentView['table'],
  parameters: { patientId: string; sourceId?: string },
): void {
  router.navigate({ pathname: FORM_PATHS[table], params: parameters });
}

export function openAssessment({ table, record }: AssessmentView): void {
  router.navigate(getRecordHref({ table, patientId: record.patientId, recordId: record.id, parentId: null }));
}
