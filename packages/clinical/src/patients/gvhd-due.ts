import { type CalendarDate, countDaysBetween, getTransplantDay } from '../values';
import { type PatientSummary } from './patient-summary';

const FIRST_TRANSPLANT_DAY = 7;
const LAST_TRANSPLANT_DAY = 100;
const ASSESSMENT_INTERVAL_DAYS = 7;

interface FollowedPatient {
  transplantDate: CalendarDate | null;
  offStudyDate: CalendarDate | null;
}

/** From Day +7 to Day +100, a living patient on study is due a week after the latest acute assessment. */
export function isGvhdDue(
  patient: FollowedPatient,
  { latestAcute, hasFatalAe }: Pick<PatientSummary, 'latestAcute' | 'hasFatalAe'>,
  today: CalendarDate,
): boolean {
  if (patient.transplantDate === null || patient.offStudyDate !== null || hasFatalAe) return false;
  const transplantDay = getTransplantDay(patient.transplantDate, today);
  if (transplantDay < FIRST_TRANSPLANT_DAY || transplantDay > LAST_TRANSPLANT_DAY) return false;
  return latestAcute === null || countDaysBetween(latestAcute.date, today) >= ASSESSMENT_INTERVAL_DAYS;
}
