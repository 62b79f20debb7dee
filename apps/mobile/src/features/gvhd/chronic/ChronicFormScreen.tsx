import {
  CHRONIC_ORGANS,
  type ChronicOrgan,
  describeUnassessedChronicOrgans,
  listUnassessedChronicOrgans,
} from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { findPreviousAssessment } from '@/features/gvhd/find-previous-assessment';
import { OrganRow } from '@/features/gvhd/OrganRow';
import { usePartialConfirmation } from '@/features/gvhd/usePartialConfirmation';
import { useSourceAssessment } from '@/features/gvhd/useSourceAssessment';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';
import { ChartFormScreen } from '@/features/records/forms/ChartFormScreen';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { buildCreateEdit } from '@/sync/edits';
import { type PatientChart } from '@/sync/local-records';
import { DateField } from '@/ui/form/DateField';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ResultBanner } from '@/ui/ResultBanner';

import { buildChronicFields } from './build-chronic-fields';
import { buildLiveChronicBanner } from './chronic-banner';
import {
  chronicFormSchema,
  getChronicFormDefaults,
  parseLiveFindings,
  toChronicFormInput,
} from './chronic-form-schema';
import { buildChronicOrganView, CHRONIC_TITLE } from './chronic-view';
import { ChronicOrganCard } from './ChronicOrganCard';

export function ChronicFormScreen(): ReactNode {
  return <ChartFormLoader title={CHRONIC_TITLE}>{(chart) => <ChronicForm chart={chart} />}</ChartFormLoader>;
}

function ChronicForm({ chart: { patient, chronicAssessments } }: { chart: PatientChart }): ReactNode {
  const recordId = useRecordId();
  const confirmPartial = usePartialConfirmation();
  const source = useSourceAssessment(chronicAssessments);
  const [collapsedOrgans, setCollapsedOrgans] = useState(
    source ? CHRONIC_ORGANS.filter((organ) => source.scores[organ] !== null) : [],
  );
  const form = useForm({
    resolver: zodResolver(chronicFormSchema),
    defaultValues: source ? toChronicFormInput(source) : getChronicFormDefaults(new Date()),
    mode: 'onChange',
  });
  const input = useWatch({ control: form.control, compute: (values) => values });
  const findings = parseLiveFindings(input);
  const previousScores = findPreviousAssessment(chronicAssessments, input.date)?.scores;

  // Lungs with an invalid FEV1 stay open to show the error, and are not among the organs to score 0.
  const hasValidEntry = (organ: ChronicOrgan): boolean => organ !== 'lungs' || !findings.isFev1Invalid;
  const remainingOrgans = listUnassessedChronicOrgans(findings.scores).filter(hasValidEntry);

  function collapseOrgans(organs: readonly ChronicOrgan[]): void {
    setCollapsedOrgans((previousOrgans) => [...previousOrgans, ...organs.filter(hasValidEntry)]);
  }

  function expandOrgan(organ: ChronicOrgan): void {
    setCollapsedOrgans(collapsedOrgans.filter((collapsedOrgan) => collapsedOrgan !== organ));
  }

  function scoreRemainingOrgansZero(): void {
    for (const organ of remainingOrgans) {
      form.setValue(`scores.${organ}`, 0, { shouldDirty: true, shouldValidate: true });
    }
    collapseOrgans(CHRONIC_ORGANS);
  }

  return (
    <ChartFormScreen
      patient={patient}
      form={form}
      title={CHRONIC_TITLE}
      headerDate={input.date}
      headerAction={<DateField control={form.control} name="date" label="Assessment date" variant="chip" />}
      banner={<ResultBanner {...buildLiveChronicBanner(findings)} />}
      secondaryAction={{
        label: 'Rest are 0',
        isDisabled: remainingOrgans.length === 0,
        onPress: scoreRemainingOrgansZero,
      }}
      submitLabel="Save assessment"
      successMessage="Assessment saved"
      confirmSave={(values) =>
        confirmPartial(describeUnassessedChronicOrgans(buildChronicFields(values, patient.id).scores))
      }
      buildEdits={(values) => [
        buildCreateEdit('chronicAssessments', recordId, buildChronicFields(values, patient.id)),
      ]}
    >
      {CHRONIC_ORGANS.map((organ) =>
        collapsedOrgans.includes(organ) ? (
          <ListGroup key={organ}>
            <OrganRow
              organ={buildChronicOrganView(findings, organ)}
              trailing={<Icon name="chevronDown" />}
              onPress={() => expandOrgan(organ)}
            />
          </ListGroup>
        ) : (
          <ChronicOrganCard
            key={organ}
            form={form}
            organ={organ}
            findings={findings}
            previousScore={previousScores?.[organ]}
            onCollapse={() => collapseOrgans([organ])}
          />
        ),
      )}
    </ChartFormScreen>
  );
}
