import { type ReactNode, useMemo } from 'react';

import { openReview } from '@/features/adverse-events/event-navigation';
import { useCanSign } from '@/features/records/useCanSign';
import { MAX_REVIEW_EVENT_COUNT } from '@/features/review/review-event';
import type { PatientListEntry } from '@/sync/local-records';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { ScreenList } from '@/ui/screens/ScreenList';

import { countUnsignedEvents, listNextReviewPatientIds, listUnsignedPatients } from './unsigned-patients';
import { UnsignedPatientGroup } from './UnsignedPatientGroup';

/** The list is built from the patient summaries, so only the patients on screen have their charts read. */
export function UnsignedEventList({ patients }: { patients: PatientListEntry[] }): ReactNode {
  const engine = useSyncEngine();
  const canSign = useCanSign();
  const unsignedPatients = useMemo(() => listUnsignedPatients(patients), [patients]);
  const eventCount = countUnsignedEvents(unsignedPatients);

  const reviewButton = (
    <Button
      icon="signature"
      label={
        eventCount > MAX_REVIEW_EVENT_COUNT
          ? `Review the first ${MAX_REVIEW_EVENT_COUNT}`
          : `Review all ${eventCount}`
      }
      onPress={() => openReview(listNextReviewPatientIds(unsignedPatients))}
    />
  );

  return (
    <ScreenList
      data={unsignedPatients}
      keyExtractor={({ patient }) => patient.id}
      renderItem={({ item }) => <UnsignedPatientGroup entry={item} />}
      onRefresh={() => engine.syncNow()}
      ListHeaderComponent={canSign && unsignedPatients.length > 1 ? reviewButton : null}
      ListEmptyComponent={
        <EmptyState
          icon="signature"
          title="Nothing to sign"
          message="An adverse event is listed here until an investigator signs it, and again if it changes."
        />
      }
    />
  );
}
