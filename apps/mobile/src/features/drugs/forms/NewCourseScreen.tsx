import { SINGLE_DOSE_FREQUENCY, toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useCourses } from '@/features/drugs/useCourses';
import { ChartFormLoader } from '@/features/records/forms/ChartFormLoader';
import { ChartFormScreen } from '@/features/records/forms/ChartFormScreen';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { type PatientChart } from '@/sync/local-records';
import { DateField } from '@/ui/form/DateField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { ListGroup } from '@/ui/ListGroup';
import { useConfirm } from '@/ui/sheets/useConfirm';

import { CoursePanel } from './CoursePanel';
import { DoseFields } from './DoseFields';
import { DrugNameField } from './DrugNameField';
import {
  buildNewCourseEdits,
  createNewCourseSchema,
  findOverlappingCourse,
  getNewCourseDefaults,
  type NewCourseValues,
} from './new-course-form';
import { NotesField } from './NotesField';

const TITLE = 'New drug';

export function NewCourseScreen(): ReactNode {
  return <ChartFormLoader title={TITLE}>{(chart) => <NewCourseForm chart={chart} />}</ChartFormLoader>;
}

function NewCourseForm({ chart }: { chart: PatientChart }): ReactNode {
  const { patient } = chart;
  const courseId = useRecordId();
  const courses = useCourses(chart);
  const confirm = useConfirm();
  const mrnCheck = useMrnCheck(patient);
  const form = useForm({
    resolver: zodResolver(createNewCourseSchema(mrnCheck)),
    defaultValues: getNewCourseDefaults(toCalendarDate(new Date())),
  });
  const isSingleDose =
    useWatch({ control: form.control, name: 'frequency.choice' }) === SINGLE_DOSE_FREQUENCY;

  async function confirmOverlap(values: NewCourseValues): Promise<boolean> {
    const course = findOverlappingCourse(courses, values);
    if (course === undefined) return true;
    return confirm({
      title: 'Add a second course?',
      message:
        'This drug is already recorded for these dates. If only its dose changed, use Change dose on that course.',
      details: <CoursePanel course={course} />,
      confirmLabel: 'Add second course',
      cancelLabel: 'Keep editing',
    });
  }

  return (
    <ChartFormScreen
      title={TITLE}
      patient={patient}
      form={form}
      buildEdits={(values) => buildNewCourseEdits(patient.id, courseId, values)}
      confirmSave={confirmOverlap}
      submitLabel="Save drug"
      successMessage="Drug saved"
    >
      <FormProvider {...form}>
        <FieldGroup>
          <DrugNameField />
        </FieldGroup>
        <FieldGroup>
          <DoseFields />
        </FieldGroup>
        <ListGroup>
          <DateField control={form.control} name="startDate" label="Start date" variant="row" allowsFuture />
          <DateField
            control={form.control}
            name="stopDate"
            label="Stop date"
            variant="row"
            placeholder={isSingleDose ? 'Same day' : 'Ongoing'}
            allowsFuture
            isClearable
          />
        </ListGroup>
        <FieldGroup>
          <NotesField />
        </FieldGroup>
      </FormProvider>
    </ChartFormScreen>
  );
}
