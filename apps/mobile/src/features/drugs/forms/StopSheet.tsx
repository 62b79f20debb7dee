import { toCalendarDate } from '@graftline/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getLatestEntry } from '@/features/drugs/course-entries';
import { type LocalCourse } from '@/features/drugs/useCourses';
import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { ChartFormSheet } from '@/features/records/forms/ChartFormSheet';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { formatPatientLabel } from '@/features/records/patient-label';
import { type Patient } from '@/sync/local-records';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';

import { CoursePanel } from './CoursePanel';
import { buildStopEdits, createStopSchema } from './stop-form';

interface StopSheetProps {
  patient: Patient;
  course: LocalCourse;
  onClose: () => void;
}

export function StopSheet({ patient, course, onClose }: StopSheetProps): ReactNode {
  const [shownCourse] = useState(course);
  const mrnCheck = useMrnCheck(patient);
  const defaultStopDate = shownCourse.state === 'planned' ? null : toCalendarDate(new Date());
  const form = useForm({
    resolver: zodResolver(createStopSchema(course, mrnCheck)),
    defaultValues: { stopDate: shownCourse.stopDate ?? defaultStopDate, reason: '' },
  });

  return (
    <ChartFormSheet
      title={shownCourse.stopDate === null ? 'Stop drug' : 'Edit stop date'}
      message={formatPatientLabel(patient)}
      form={form}
      buildEdits={(values) => {
        assertNotStruck(getLatestEntry(course), 'course');
        return buildStopEdits(shownCourse, values);
      }}
      submitLabel="Save stop date"
      successMessage="Stop date saved"
      onClose={onClose}
    >
      <CoursePanel course={shownCourse} />
      <DateField
        control={form.control}
        name="stopDate"
        label="Stop date"
        hint="The day of the last dose. It can be corrected later, but not removed."
        minimumDate={course.startDate}
        allowsFuture
      />
      <TextField control={form.control} name="reason" label="Reason (optional)" />
    </ChartFormSheet>
  );
}
