import { type CtcaeTerm, FATAL_GRADE, requiresVerbatimTerm, toCalendarDate } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { FormProvider, type UseFormReturn, useWatch } from 'react-hook-form';

import { TermHeading } from '@/features/adverse-events/TermHeading';
import { ChartFormScreen } from '@/features/records/ChartFormScreen';
import { useRecordId } from '@/features/records/useRecordId';
import { type Patient } from '@/sync/local-records';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { useNow } from '@/ui/useNow';

import { AttributionCard } from './AttributionCard';
import { CommentField } from './CommentField';
import { DatesCard } from './DatesCard';
import { GradeField } from './GradeField';
import { MoreDetailsCard } from './MoreDetailsCard';
import { buildNewEventEdits, type NewEventInput, type NewEventValues } from './new-event-form';
import { SeriousnessCard } from './SeriousnessCard';

const BACKDATED_ONSET_HINT = 'The grade is recorded for this date. Add any later change with New grade.';

interface NewEventFormProps {
  patient: Patient;
  term: CtcaeTerm;
  form: UseFormReturn<NewEventInput, unknown, NewEventValues>;
  onChangeTerm: () => void;
}

export function NewEventForm({ patient, term, form, onChangeTerm }: NewEventFormProps): ReactNode {
  const ids = {
    patientId: patient.id,
    toxicityId: useRecordId(),
    scoreId: useRecordId(),
    commentId: useRecordId(),
  };
  const [grade, onsetDate] = useWatch({ control: form.control, name: ['grade', 'onsetDate'] });
  const isFatal = grade === FATAL_GRADE;
  const isBackdated = onsetDate !== toCalendarDate(useNow());

  return (
    <ChartFormScreen
      title="New adverse event"
      patient={patient}
      form={form}
      buildEdits={(values) => buildNewEventEdits(ids, term, values)}
      submitLabel="Save adverse event"
      successMessage="Adverse event saved"
    >
      <FormProvider {...form}>
        <Card>
          <TermHeading
            title={term.term}
            subtitle={term.socClass}
            trailing={
              <Button
                label="Change"
                aria-label="Change term"
                variant="text"
                isCompact
                onPress={onChangeTerm}
              />
            }
          />
          {requiresVerbatimTerm(term) && (
            <TextField
              control={form.control}
              name="verbatimTerm"
              label="Specify the event"
              hint="Lists and reports show this name."
            />
          )}
          <GradeField term={term} />
        </Card>
        <AttributionCard />
        <DatesCard onsetHint={isBackdated ? BACKDATED_ONSET_HINT : undefined} />
        <SeriousnessCard isFatal={isFatal} />
        <Card>
          <CommentField />
        </Card>
        <MoreDetailsCard isFatal={isFatal} />
      </FormProvider>
    </ChartFormScreen>
  );
}
