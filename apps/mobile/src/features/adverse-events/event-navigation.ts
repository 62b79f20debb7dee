import { router } from 'expo-router';

import { getRecordHref } from '@/features/records/record-routes';
import type { Toxicity } from '@/sync/local-records';

/** Opens the review of the patients' unsigned events, or only of `toxicityId`. */
export function openReview(patientIds: string[], toxicityId?: string): void {
  const href = `/forms/sign?patientIds=${patientIds.join(',')}`;
  router.navigate(toxicityId === undefined ? href : `${href}&toxicityId=${toxicityId}`);
}

export function openAdverseEvent({ id, patientId }: Toxicity): void {
  router.navigate(getRecordHref({ table: 'toxicities', patientId, recordId: id, parentId: null }));
}
