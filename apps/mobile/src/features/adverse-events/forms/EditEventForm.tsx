import { canChangeAttribution, findDeathDate, formatDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { type AdverseEvent, formatGradeAndOnset } from '@/features/adverse-events/adverse-event';
import { TermHeading } from '@/features/adverse-events/TermHeading';
import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { ChartFormScreen } from '@/features/records/forms/ChartFormScreen';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { useCurrentMember } from '@/session/useCurrentMember';
import { type Edit } from '@/sync/edits';
import { type Patient } from '@/sync/local-records';
import { useMemberName } from '@/sync/useMemberName';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { useConfirm } from '@/ui/sheets/useConfirm';

import { AttributionCard } from './AttributionCard';
import { DatesCard } from './DatesCard';
import {
  buildEditEventEdits,
  createEditEventSchema,
  type EditEventValues,
  findMovedScore,
  getEditEventDefaults,
} from './edit-event-form';
import { MoreDetailsCard } from './MoreDetailsCard';
import { SeriousnessCard } from './SeriousnessCard';

export function EditEventForm({ patient, event }: { patient: Patient; event: AdverseEvent }): ReactNode {
  const confirm = useConfirm();
  const member = useCurrentMember();
  const getMemberName = useMemberName();
  const mrnCheck = useMrnCheck(patient);
  const movedScoreId = useRecordId();
  const [shownToxicity] = useState(event.toxicity);
  const [deathDate] = useState(findDeathDate(event.scores));
  const isFatal = deathDate !== null;
  const editedEvent = { toxicity: shownToxicity, deathDate, scores: event.scores };
  const form = useForm({
    resolver: zodResolver(createEditEventSchema(editedEvent, mrnCheck)),
    defaultValues: getEditEventDefaults(shownToxicity),
  });
  const isAttributionLocked = !canChangeAttribution(member, shownToxicity);

  async function confirmMovedScore({ onsetDate }: EditEventValues): Promise<boolean> {
    const score = findMovedScore(editedEvent, onsetDate);
    if (score === undefined) return true;
    return confirm({
      title: 'Move the first score too?',
      message: `Grade ${score.grade} is dated ${formatDate(score.assessedOn)}, before the new onset. It will be struck and entered again in your name for ${formatDate(onsetDate)}.`,
      confirmLabel: 'Move score and save',
    });
  }

  function buildEdits(values: EditEventValues): Edit[] {
    assertNotStruck(event.toxicity, 'adverse event');
    return buildEditEventEdits(editedEvent, movedScoreId, values);
  }

  return (
    <ChartFormScreen
      title="Edit adverse event"
      patient={patient}
      form={form}
      confirmSave={confirmMovedScore}
      buildEdits={buildEdits}
      submitLabel="Save changes"
      successMessage="Changes saved"
    >
      <FormProvider {...form}>
        <Card severity={event.latestGrade}>
          <TermHeading title={event.displayTerm} subtitle={formatGradeAndOnset(event)} />
        </Card>
        <AttributionCard
          lockedBy={isAttributionLocked ? getMemberName(shownToxicity.attributionSetBy) : undefined}
        />
        <DatesCard isFatal={isFatal} />
        <SeriousnessCard isFatal={isFatal} />
        <MoreDetailsCard isFatal={isFatal} />
        <Card>
          <TextField
            control={form.control}
            name="reason"
            label="Reason (optional)"
            hint="It appears in the audit trail."
          />
        </Card>
      </FormProvider>
    </ChartFormScreen>
  );
}
