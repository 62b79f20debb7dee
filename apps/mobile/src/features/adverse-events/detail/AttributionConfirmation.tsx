import { ATTRIBUTION_LABELS, canConfirmAttribution } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useCurrentMember } from '@/session/useCurrentMember';
import { buildConfirmEdit } from '@/sync/edits';
import { useMemberName } from '@/sync/useMemberName';
import { Notice } from '@/ui/feedback/Notice';
import { InsetPanel } from '@/ui/InsetPanel';
import { LabelledValue } from '@/ui/LabelledValue';
import { Text } from '@/ui/Text';

import { type EventSectionProps, type EventSheetProps } from './event-props';
import { EventFormSheet } from './EventFormSheet';

export function AttributionConfirmation({ patient, event, canEdit }: EventSectionProps): ReactNode {
  const member = useCurrentMember();
  const getMemberName = useMemberName();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {canEdit && canConfirmAttribution(member, event.toxicity) && (
        <Notice
          icon="person"
          message={`Attribution set by ${getMemberName(event.toxicity.attributionSetBy)}`}
          action={{ label: 'Confirm', onPress: () => setIsConfirming(true) }}
        />
      )}
      {isConfirming && (
        <ConfirmAttributionSheet patient={patient} event={event} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function ConfirmAttributionSheet({ patient, event, onClose }: EventSheetProps): ReactNode {
  const form = useForm();
  const [shownToxicity] = useState(event.toxicity);

  return (
    <EventFormSheet
      title="Confirm attribution"
      patient={patient}
      event={event}
      form={form}
      buildEdits={() => [buildConfirmEdit(shownToxicity)]}
      submitLabel="Confirm attribution"
      successMessage="Attribution confirmed"
      onClose={onClose}
    >
      <InsetPanel>
        <LabelledValue label="Attribution" value={ATTRIBUTION_LABELS[shownToxicity.attribution]} />
      </InsetPanel>
      <Text color="textSecondary">
        The audit trail records your confirmation. After it, only an investigator can change the attribution.
      </Text>
    </EventFormSheet>
  );
}
