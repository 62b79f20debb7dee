import { type EventTallyRow, formatTableGrade, UNGRADED } from '@graftline/clinical';

/** One color of a report's bar, on screen or in the PDF. */
export interface BarSegment {
  label: string;
  severity: number | null;
  patientCount: number;
}

/** A missing grade is gray, since severity 0 is the green of a normal result. */
export function getGradeSeverity(grade: number): number | null {
  return grade === UNGRADED ? null : grade;
}

/** Lists the grades at which `row` counts a patient, lowest first. */
export function listGradeSegments(row: EventTallyRow): BarSegment[] {
  return row.countsByGrade
    .map((patientCount, grade) => ({
      label: formatTableGrade(grade),
      severity: getGradeSeverity(grade),
      patientCount,
    }))
    .filter(({ patientCount }) => patientCount > 0);
}
