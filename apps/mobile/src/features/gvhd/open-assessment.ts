import { type CalendarDate } from '@graftline/clinical';
import { router } from 'expo-router';

import { getRecordHref } from '@/features/records/record-routes';

import { type AssessmentView } from './assessment-view';

const FORM_PATHS: Record<AssessmentView['table'], string> = {
  acuteAssessments: '/forms/acute-assessment',
  chronicAssessments: '/forms/chronic-assessment',
};

/** Without `date`, the form starts at today. */
export function openAssessmentForm(
  table: AssessmentView['table'],
  parameters: { patientId: string; date?: CalendarDate },
): void {
  router.navigate({ pathname: FORM_PATHS[table], params: parameters });
}

export function openAssessment({ table, record }: AssessmentView): void {
  router.navigate(getRecordHref({ table, patientId: record.patientId, recordId: record.id, parentId: null }));
}
