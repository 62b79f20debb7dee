import { type AcuteCriteria, describeUnassessedAcuteOrgans } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { findPreviousAssessment } from '@/features/gvhd/find-previous-assessment';
import { usePartialConfirmation } from '@/features/gvhd/usePartialConfirmation';
import { useSourceAssessment } from '@/features/gvhd/useSourceAssessment';
import { ChartFormScreen } from '@/features/records/forms/ChartFormScreen';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { buildCreateEdit } from '@/sync/edits';
import { type PatientChart } from '@/sync/local-records';
import { DateField } from '@/ui/form/DateField';
import { ResultBanner } from '@/ui/ResultBanner';
import { useConfirm } from '@/ui/sheets/useConfirm';

import { buildLiveAcuteBanner } from './acute-banner';
import {
  acuteFormSchema,
  type AcuteFormValues,
  getAcuteFormDefaults,
  toAcuteFormInput,
} from './acute-form-schema';
import { ACUTE_TITLE } from './acute-view';
import { buildAcuteFields } from './build-acute-fields';
import { GiCard } from './GiCard';
import { LiverCard } from './LiverCard';
import { SkinCard } from './SkinCard';

interface AcuteFormProps {
  chart: PatientChart;
  criteria: AcuteCriteria;
}

export function AcuteForm({ chart: { patient, acuteAssessments }, criteria }: AcuteFormProps): ReactNode {
  const recordId = useRecordId();
  const confirm = useConfirm();
  const confirmPartial = usePartialConfirmation();
  const source = useSourceAssessment(acuteAssessments);
  const form = useForm({
    resolver: zodResolver(acuteFormSchema),
    defaultValues: source ? toAcuteFormInput(source) : getAcuteFormDefaults(new Date()),
    mode: 'onChange',
  });
  const { control } = form;
  const input = useWatch({ control, compute: (values) => values });
  const weighedAssessments = acuteAssessments.filter(({ pediatricWeightKg }) => pediatricWeightKg !== null);
  const previousWeightKg = findPreviousAssessment(weighedAssessments, input.date)?.pediatricWeightKg ?? null;

  async function confirmSave(values: AcuteFormValues): Promise<boolean> {
    const fields = buildAcuteFields(values, patient.id, criteria);
    const isWeightMissing =
      previousWeightKg !== null && values.stoolMlDay !== null && values.pediatricWeightKg === null;
    if (isWeightMissing && !(await confirmAdultStaging())) return false;
    return confirmPartial(describeUnassessedAcuteOrgans(fields));
  }

  function confirmAdultStaging(): Promise<boolean> {
    return confirm({
      title: 'Stage stool as for an adult?',
      message: `An earlier visit had a child’s weight of ${previousWeightKg} kg. Without a weight, the GI stage could be too low.`,
      confirmLabel: 'Use adult volumes',
      cancelLabel: 'Keep editing',
    });
  }

  return (
    <ChartFormScreen
      patient={patient}
      form={form}
      title={ACUTE_TITLE}
      headerDate={input.date}
      headerAction={<DateField control={control} name="date" label="Assessment date" variant="chip" />}
      banner={<ResultBanner {...buildLiveAcuteBanner(input, criteria)} />}
      submitLabel="Save assessment"
      successMessage="Assessment saved"
      confirmSave={confirmSave}
      buildEdits={(values) => [
        buildCreateEdit('acuteAssessments', recordId, buildAcuteFields(values, patient.id, criteria)),
      ]}
    >
      <SkinCard
        control={control}
        input={input}
        criteria={criteria}
        onEstimate={(skinBsaPct) =>
          form.setValue('skinBsaPct', String(skinBsaPct), { shouldDirty: true, shouldValidate: true })
        }
      />
      <LiverCard control={control} input={input} criteria={criteria} />
      <GiCard control={control} input={input} criteria={criteria} previousWeightKg={previousWeightKg} />
    </ChartFormScreen>
  );
}
