import { type CalendarDate, type CtcaeTerm, FATAL_GRADE, requiresVerbatimTerm } from '@graftline/clinical';
import { type ReactNode } from 'react';
import { FormProvider, type UseFormReturn, useWatch } from 'react-hook-form';

import { TermHeading } from '@/features/adverse-events/TermHeading';
import { ChartFormScreen } from '@/features/records/forms/ChartFormScreen';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { type Patient } from '@/sync/local-records';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';

import { AttributionCard } from './AttributionCard';
import { CommentField } from './CommentField';
import { DatesCard } from './DatesCard';
import { GradeDateCard } from './GradeDateCard';
import { GradeField } from './GradeField';
import { MoreDetailsCard } from './MoreDetailsCard';
import { buildNewEventEdits, type NewEventInput, type NewEventValues } from './new-event-form';
import { SeriousnessCard } from './SeriousnessCard';

interface NewEventFormProps {
  patient: Patient;
  term: CtcaeTerm;
  openedOn: CalendarDate;
  form: UseFormReturn<NewEventInput, unknown, NewEventValues>;
  onChangeTerm: () => void;
}

export function NewEventForm({ patient, term, openedOn, form, onChangeTerm }: NewEventFormProps): ReactNode {
  const ids = {
    patientId: patient.id,
    toxicityId: useRecordId(),
    scoreId: useRecordId(),
    commentId: useRecordId(),
  };
  const isFatal = useWatch({ control: form.control, name: 'grade' }) === FATAL_GRADE;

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
        {/* Below the dates, this card would appear off screen when the user picks an earlier onset. */}
        <GradeDateCard openedOn={openedOn} isFatal={isFatal} />
        <DatesCard isFatal={isFatal} />
        <SeriousnessCard isFatal={isFatal} />
        <Card>
          <CommentField />
        </Card>
        <MoreDetailsCard isFatal={isFatal} />
      </FormProvider>
    </ChartFormScreen>
  );
}
