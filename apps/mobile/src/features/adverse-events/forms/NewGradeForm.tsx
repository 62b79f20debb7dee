import { type CalendarDate, FATAL_GRADE, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { type AdverseEvent, formatGradeAndOnset } from '@/features/adverse-events/adverse-event';
import { TermHeading } from '@/features/adverse-events/TermHeading';
import { ChartFormScreen } from '@/features/records/forms/ChartFormScreen';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { type Patient } from '@/sync/local-records';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/feedback/Notice';
import { DateField } from '@/ui/form/DateField';
import { ListGroup } from '@/ui/ListGroup';

import { CommentField } from './CommentField';
import { GradeField } from './GradeField';
import { buildNewGradeEdits, createNewGradeSchema, getDefaultScoreDate } from './new-grade-form';

interface NewGradeFormProps {
  patient: Patient;
  event: AdverseEvent;
  initialDate?: CalendarDate | null;
  initialComment?: string;
}

export function NewGradeForm({
  patient,
  event,
  initialDate,
  initialComment = '',
}: NewGradeFormProps): ReactNode {
  const { toxicity, term } = event;
  const ids = { scoreId: useRecordId(), commentId: useRecordId(), reportCommentId: useRecordId() };
  const mrnCheck = useMrnCheck(patient);
  const form = useForm({
    resolver: zodResolver(createNewGradeSchema(event, mrnCheck)),
    defaultValues: {
      grade: null,
      assessedOn: initialDate ?? getDefaultScoreDate(event, toCalendarDate(new Date())),
      comment: initialComment,
    },
  });
  const isFatal = useWatch({ control: form.control, name: 'grade' }) === FATAL_GRADE;

  return (
    <ChartFormScreen
      title="New grade"
      patient={patient}
      form={form}
      buildEdits={(values) => buildNewGradeEdits(toxicity, ids, values)}
      submitLabel="Save grade"
      successMessage="Grade saved"
    >
      <FormProvider {...form}>
        <Card>
          <TermHeading title={event.displayTerm} subtitle={formatGradeAndOnset(event)} />
          {term === undefined ? (
            <Notice tone="error" message={`Update Graftline to grade CTCAE ${event.ctcaeVersion} terms.`} />
          ) : (
            <GradeField term={term} />
          )}
        </Card>
        <ListGroup>
          <DateField
            control={form.control}
            name="assessedOn"
            label={isFatal ? 'Date of death' : 'Assessed'}
            variant="row"
            placeholder="Choose"
          />
        </ListGroup>
        {isFatal && !toxicity.serious && (
          <Notice
            icon="clock"
            message="Saving makes this event serious and starts its 24-hour reporting period."
          />
        )}
        {isFatal && toxicity.reportedAt !== null && (
          <Notice
            icon="clock"
            message="A follow-up report is due within 24 hours of saving. Tell an investigator directly: no second e-mail is sent."
          />
        )}
        <Card>
          <CommentField />
        </Card>
      </FormProvider>
    </ChartFormScreen>
  );
}
