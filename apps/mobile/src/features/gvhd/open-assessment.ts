import { router } from 'expo-router';

import { getRecordHref } from '@/features/records/record-routes';

import { type AssessmentView } from './assessment-view';

export function openAssessment({ table, record }: AssessmentView): void {
  router.navigate(getRecordHref({ table, patientId: record.patientId, recordId: record.id, parentId: null }));
}
