import { type CtcaeTerm, isOpenToxicity, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { TermPicker } from '@/features/adverse-events/term-picker/TermPicker';
import { useAdverseEvents } from '@/features/adverse-events/useAdverseEvents';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { type PatientChart } from '@/sync/local-records';

import { DuplicateTermSheet } from './DuplicateTermSheet';
import { createNewEventSchema, getNewEventDefaults } from './new-event-form';
import { NewEventForm } from './NewEventForm';
import { NewGradeForm } from './NewGradeForm';
import { getReentryDefaults } from './reentry-defaults';

interface NewEventStepsProps {
  chart: PatientChart;
  /** A struck event whose term and values the form starts with. */
  sourceEvent?: AdverseEvent;
}

/** Holds the form's state above the term picker and the form, so that changing the term keeps the other input. */
export function NewEventSteps({ chart, sourceEvent }: NewEventStepsProps): ReactNode {
  const { patient } = chart;
  const events = useAdverseEvents(chart);
  const mrnCheck = useMrnCheck(patient);
  const initialTerm = sourceEvent?.term ?? null;
  // Adding a grade to an event that is not serious would drop the source's serious flag.
  const canTakeSourceGrade = ({ toxicity }: AdverseEvent): boolean =>
    toxicity.serious || !sourceEvent?.toxicity.serious;
  const isInitialTermOpen = initialTerm !== null && listOpenEvents(initialTerm).some(canTakeSourceGrade);
  const [term, setTerm] = useState(initialTerm);
  const [isChangingTerm, setIsChangingTerm] = useState(isInitialTermOpen);
  const [duplicateTerm, setDuplicateTerm] = useState(isInitialTermOpen ? initialTerm : null);
  const [existingToxicityId, setExistingToxicityId] = useState<string | null>(null);
  const [openedOn] = useState(() => toCalendarDate(new Date()));
  const form = useForm({
    resolver: zodResolver(createNewEventSchema(term, openedOn, mrnCheck)),
    defaultValues: sourceEvent ? getReentryDefaults(sourceEvent) : getNewEventDefaults(openedOn),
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
      <NewGradeForm
        patient={patient}
        event={existingEvent}
        initialDate={form.getValues('assessedOn')}
        initialComment={form.getValues('comment')}
      />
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
