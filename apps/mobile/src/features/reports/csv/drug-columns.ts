import {
  type CalendarDate,
  type DosePeriod,
  isActive,
  listCourses,
  toCalendarDate,
} from '@graftline/clinical';

import type { DrugCourse, PatientChart } from '@/sync/local-records';

import type { CsvColumns } from './format-csv';

interface DoseRow extends DosePeriod<DrugCourse> {
  courseStopDate: CalendarDate | null;
}

export const DRUG_COLUMNS: CsvColumns<DoseRow> = {
  RECORD_ID: ({ entry }) => entry.id,
  COURSE_ID: ({ entry }) => entry.courseId,
  DRUG: ({ entry }) => entry.drug,
  DOSE: ({ entry }) => entry.dose,
  UNIT: ({ entry }) => entry.unit,
  ROUTE: ({ entry }) => entry.route,
  FREQUENCY: ({ entry }) => entry.frequency,
  START_DATE: ({ entry }) => entry.startDate,
  END_DATE: (row) => row.endDate,
  COURSE_STOP_DATE: (row) => row.courseStopDate,
  DOSE_STATE: (row) => row.state,
  TARGET_TROUGH: ({ entry }) => entry.targetTrough,
  CHANGE_REASON: ({ entry }) => entry.changeReason,
  NOTES: ({ entry }) => entry.notes,
  SYNC_STATE: ({ entry }) => entry.syncState,
};

export function listDoseRows({ drugCourses }: PatientChart): DoseRow[] {
  return listCourses(drugCourses, toCalendarDate(new Date())).flatMap(({ periods, stopDate }) =>
    periods.filter(({ entry }) => isActive(entry)).map((period) => ({ ...period, courseStopDate: stopDate })),
  );
}
