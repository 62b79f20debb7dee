import { formatDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ChartFormSheet } from '@/features/records/forms/ChartFormSheet';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { formatPatientLabel } from '@/features/records/patient-label';
import { buildStrikeEdit } from '@/sync/edits';
import { type Patient } from '@/sync/local-records';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/feedback/Notice';
import { SuggestedTextField } from '@/ui/form/SuggestedTextField';
import { GradeTile } from '@/ui/GradeTile';
import { InsetPanel } from '@/ui/InsetPanel';
import { Text } from '@/ui/Text';

import { createStrikeSchema } from './strike-schema';
import { getStrikeWording, type StrikeTarget } from './strike-target';

interface StrikeSheetProps {
  patient: Patient;
  target: StrikeTarget;
  onClose: () => void;
}

export function StrikeSheet({ patient, target, onClose }: StrikeSheetProps): ReactNode {
  const { label, consequence, suggestedReasons } = getStrikeWording(target);
  const records = [target.record, ...(target.additionalRecords ?? [])];
  const mrnCheck = useMrnCheck(patient);
  const form = useForm({
    resolver: zodResolver(createStrikeSchema(mrnCheck)),
    defaultValues: { reason: '' },
  });
  const patientLabel = formatPatientLabel(patient);

  return (
    <ChartFormSheet
      title={label}
      message={`${consequence} This cannot be undone.`}
      form={form}
      buildEdits={({ reason }) => [
        ...records.map((record) => buildStrikeEdit(target.table, record, reason)),
        ...(target.sideEffect?.edits ?? []),
      ]}
      submitLabel={label}
      submitIcon="strike"
      successMessage="Struck and kept in the audit trail"
      isDestructive
      onClose={onClose}
    >
      <InsetPanel>
        {target.tile && <GradeTile {...target.tile} />}
        <Column isFlexible>
          <Text variant="row" numberOfLines={3}>
            {target.title}
          </Text>
          {target.table !== 'patients' && (
            <Text variant="meta">
              {target.date ? `${formatDate(target.date)} · ${patientLabel}` : patientLabel}
            </Text>
          )}
        </Column>
      </InsetPanel>
      {target.sideEffect && <Notice message={target.sideEffect.description} />}
      <SuggestedTextField
        control={form.control}
        name="reason"
        label="Reason"
        suggestions={suggestedReasons}
      />
    </ChartFormSheet>
  );
}
