import { type CtcaeTerm, isOpenToxicity, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { TermPicker } from '@/features/adverse-events/term-picker/TermPicker';
import { useAdverseEvents } from '@/features/adverse-events/useAdverseEvents';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { type PatientChart } from '@/sync/local-records';

import { DuplicateTermSheet } from './DuplicateTermSheet';
import { createNewEventSchema, getNewEventDefaults } from './new-event-form';
import { NewEventForm } from './NewEventForm';
import { NewGradeForm } from './NewGradeForm';

export function NewEventScreen(): ReactNode {
  return (
    <ChartFormLoader title="New adverse event">{(chart) => <NewEventSteps chart={chart} />}</ChartFormLoader>
  );
}

/** Holds the form's state above the term picker and the form, so that changing the term keeps the other input. */
function NewEventSteps({ chart }: { chart: PatientChart }): ReactNode {
  const { patient } = chart;
  const events = useAdverseEvents(chart);
  const mrnCheck = useMrnCheck(patient);
  const [term, setTerm] = useState<CtcaeTerm | null>(null);
  const [isChangingTerm, setIsChangingTerm] = useState(false);
  const [duplicateTerm, setDuplicateTerm] = useState<CtcaeTerm | null>(null);
  const [existingToxicityId, setExistingToxicityId] = useState<string | null>(null);
  const [openedOn] = useState(() => toCalendarDate(new Date()));
  const form = useForm({
    resolver: zodResolver(createNewEventSchema(term, openedOn, mrnCheck)),
    defaultValues: getNewEventDefaults(openedOn),
  });

  function listOpenEvents({ code }: CtcaeTerm): AdverseEvent[] {
    return events.filter(({ toxicity }) => toxicity.termCode === code && isOpenToxicity(toxicity));
  }

  function applyTerm(selectedTerm: CtcaeTerm): void {
    if (selectedTerm.code !== term?.code) {
      // Each term has its own criteria, so a grade never carries over.
      form.reset({ ...form.getValues(), grade: null, verbatimTerm: '' }, { keepDefaultValues: true });
    }
    setTerm(selectedTerm);
    setIsChangingTerm(false);
  }

  function selectTerm(selectedTerm: CtcaeTerm): void {
    if (listOpenEvents(selectedTerm).length > 0) setDuplicateTerm(selectedTerm);
    else applyTerm(selectedTerm);
  }

  const existingEvent = events.find(({ toxicity }) => toxicity.id === existingToxicityId);
  if (existingEvent !== undefined) {
    return (
      <NewGradeForm patient={patient} event={existingEvent} initialComment={form.getValues('comment')} />
    );
  }
  if (term !== null && !isChangingTerm) {
    return (
      <NewEventForm
        patient={patient}
        term={term}
        openedOn={openedOn}
        form={form}
        onChangeTerm={() => setIsChangingTerm(true)}
      />
    );
  }
  return (
    <>
      <TermPicker
        patient={patient}
        onSelect={selectTerm}
        onCancel={isChangingTerm ? () => setIsChangingTerm(false) : undefined}
      />
      {duplicateTerm !== null && (
        <DuplicateTermSheet
          openEvents={listOpenEvents(duplicateTerm)}
          onAddGrade={(event) => setExistingToxicityId(event.toxicity.id)}
          onRecordSeparately={() => applyTerm(duplicateTerm)}
          onClose={() => setDuplicateTerm(null)}
        />
      )}
    </>
  );
}
