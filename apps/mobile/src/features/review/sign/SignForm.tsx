import { formatCount } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '@/api/api-errors';
import { describeError } from '@/api/error-messages';
import { signInSchema } from '@/features/auth/account-schemas';
import { formatPatientLabel } from '@/features/records/patient-label';
import type { ReviewEvent } from '@/features/review/review-event';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { subtractElements } from '@/sync/collections';
import { useSyncEngine } from '@/sync/useSyncEngine';
import { useSyncStatus } from '@/sync/useSyncStatus';
import { Notice } from '@/ui/feedback/Notice';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormError } from '@/ui/form/form-error';
import { FormScreen } from '@/ui/form/FormScreen';
import { PasswordField } from '@/ui/form/PasswordField';
import { Text } from '@/ui/Text';

import { listChangedEvents, listShownToxicities, type ReviewSnapshot } from './review-snapshot';
import { ReviewCard } from './ReviewCard';
import { describeSignError, isOutdatedReviewError } from './sign-errors';

export const REVIEW_TITLE = 'Review and sign';

const signatureSchema = signInSchema.pick({ password: true });

interface SignFormProps {
  snapshot: ReviewSnapshot;
  /** Syncs, then replaces `snapshot` with a current one. */
  onReload: () => Promise<void>;
}

export function SignForm({ snapshot: { events, historyId }, onReload }: SignFormProps): ReactNode {
  const api = useApiClient();
  const engine = useSyncEngine();
  const { displayName } = useCurrentMember();
  const { isOffline } = useSyncStatus();
  const form = useForm({ resolver: zodResolver(signatureSchema), defaultValues: { password: '' } });
  const [initialEvents] = useState(events);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isOutdated, setIsOutdated] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);
  const toxicities = listShownToxicities(events, excludedIds);
  const changedEvents = listChangedEvents(events, initialEvents);
  const countText = formatCount(toxicities.length, 'adverse event');

  async function signEvents({ password }: { password: string }): Promise<void> {
    if (toxicities.length === 0) throw new FormError('Select at least one adverse event to sign.');
    try {
      await api.post('/signatures', { body: { password, historyId, toxicities } });
    } catch (error) {
      if (isOutdatedReviewError(error)) setIsOutdated(true);
      throw hasErrorCode(error, 'wrong_password') ? new FormError(describeError(error), 'password') : error;
    }
    await engine.syncNow();
  }

  async function reloadReview(): Promise<void> {
    await onReload();
    form.reset();
    setIsOutdated(false);
    setReloadCount(reloadCount + 1);
  }

  function selectEvent({ toxicity: { id } }: ReviewEvent, isSelected: boolean): void {
    setExcludedIds(isSelected ? subtractElements(excludedIds, [id]) : [...excludedIds, id]);
  }

  const offlineNotice = isOffline && (
    <Notice icon="offline" message="You are offline. You can review now, but signing needs a connection." />
  );
  const outdatedNotice = isOutdated && (
    <Notice
      tone="error"
      message="An adverse event changed after you opened this review."
      action={{ label: 'Reload', onPress: reloadReview }}
    />
  );

  return (
    <FormScreen
      // Remounting clears the error and scrolls to the top, where the changed events are.
      key={reloadCount}
      title={REVIEW_TITLE}
      subtitle={describePatients(events)}
      banner={offlineNotice || outdatedNotice}
      form={form}
      hasUnsavedInput={false}
      onSubmit={signEvents}
      getErrorMessage={describeSignError}
      submitLabel={toxicities.length === 0 ? 'Sign' : `Sign ${countText}`}
      submitIcon="signature"
      successMessage={`${countText} signed`}
    >
      {[...changedEvents, ...subtractElements(events, changedEvents)].map((event) => (
        <ReviewCard
          key={event.toxicity.id}
          event={event}
          hasChangedDuringReview={changedEvents.includes(event)}
          isSelected={!excludedIds.includes(event.toxicity.id)}
          onSelect={(isSelected) => selectEvent(event, isSelected)}
          onReload={reloadReview}
        />
      ))}
      <FieldGroup title="Your signature">
        <Text color="textSecondary">
          It records that you, {displayName}, reviewed and approved each selected event as shown. A later
          change needs a new signature.
        </Text>
        <PasswordField control={form.control} name="password" label="Password" submitsForm />
      </FieldGroup>
    </FormScreen>
  );
}

function describePatients(events: ReviewEvent[]): string {
  const patients = [...new Map(events.map(({ patient }) => [patient.id, patient])).values()];
  return patients.length > 2
    ? formatCount(patients.length, 'patient')
    : patients.map(formatPatientLabel).join(', ');
}
