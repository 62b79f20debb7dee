import { formatDate, formatDose, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { CourseHeading } from '@/features/drugs/CourseHeading';
import { CourseLoader } from '@/features/drugs/CourseLoader';
import { DoseLines } from '@/features/drugs/DoseLines';
import { type LocalCourse } from '@/features/drugs/useCourses';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';
import { ChartFormScreen } from '@/features/records/forms/ChartFormScreen';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { type Patient } from '@/sync/local-records';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/feedback/Notice';
import { DateField } from '@/ui/form/DateField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { SuggestedTextField } from '@/ui/form/SuggestedTextField';
import { ListGroup } from '@/ui/ListGroup';
import { useConfirm } from '@/ui/sheets/useConfirm';

import {
  buildDoseChangeEdits,
  createDoseChangeSchema,
  type DoseChangeValues,
  findNextEntry,
  getDoseChangeDefaults,
} from './dose-change-form';
import { DoseFields } from './DoseFields';
import { NotesField } from './NotesField';

const TITLE = 'Change dose';
const SUGGESTED_REASONS = ['Level high', 'Level low', 'Taper', 'Toxicity', 'GVHD flare'];

export function DoseChangeScreen(): ReactNode {
  return (
    <ChartFormLoader title={TITLE}>
      {(chart) => (
        <CourseLoader chart={chart}>
          {(course) => <DoseChangeForm patient={chart.patient} course={course} />}
        </CourseLoader>
      )}
    </ChartFormLoader>
  );
}

function DoseChangeForm({ patient, course }: { patient: Patient; course: LocalCourse }): ReactNode {
  const [shownCourse] = useState(course);
  const entryId = useRecordId();
  const confirm = useConfirm();
  const mrnCheck = useMrnCheck(patient);
  const form = useForm({
    resolver: zodResolver(createDoseChangeSchema(course, mrnCheck)),
    defaultValues: getDoseChangeDefaults(shownCourse, toCalendarDate(new Date())),
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const plannedPeriods = course.periods.filter(({ state }) => state === 'planned');
  const nextEntry = startDate === null ? undefined : findNextEntry(course, startDate);

  async function confirmEarlierStart(values: DoseChangeValues): Promise<boolean> {
    if (values.startDate >= course.startDate) return true;
    return confirm({
      title: 'Start the course earlier?',
      message: `This dose moves the course’s start from ${formatDate(course.startDate)} to ${formatDate(values.startDate)}.`,
      confirmLabel: 'Save earlier dose',
      cancelLabel: 'Keep editing',
    });
  }

  return (
    <ChartFormScreen
      title={TITLE}
      patient={patient}
      form={form}
      buildEdits={(values) => buildDoseChangeEdits(shownCourse, entryId, values)}
      confirmSave={confirmEarlierStart}
      submitLabel="Save dose"
      successMessage="Dose saved"
    >
      <FormProvider {...form}>
        <Card>
          <CourseHeading course={course} />
          {plannedPeriods.length > 0 && (
            <DoseLines periods={plannedPeriods} displayEntry={course.displayEntry} />
          )}
        </Card>
        <ListGroup>
          <DateField
            control={form.control}
            name="startDate"
            label="From"
            variant="row"
            placeholder="Choose"
            allowsFuture
          />
        </ListGroup>
        {nextEntry && (
          <Notice
            icon="calendar"
            message={`${formatDose(nextEntry)} still follows from ${formatDate(nextEntry.startDate)}. Strike that dose if it no longer applies.`}
          />
        )}
        <FieldGroup title="New dose">
          <DoseFields />
        </FieldGroup>
        <FieldGroup>
          <SuggestedTextField
            control={form.control}
            name="reason"
            label="Reason (optional)"
            suggestions={SUGGESTED_REASONS}
          />
          <NotesField />
        </FieldGroup>
      </FormProvider>
    </ChartFormScreen>
  );
}
