import {
  formatAcuteGrade,
  formatCount,
  formatDate,
  formatSaeCountdown,
  formatTransplantDay,
  getTransplantDay,
  isGvhdDue,
  toCalendarDate,
  type CalendarDate,
  type PatientSummary,
} from '@graftline/clinical';

import type { Patient, PatientListEntry } from '@/sync/local-records';

interface PatientMark {
  label: string;
  tone: 'error' | 'info' | 'neutral';
}

interface PatientRowText {
  /** The transplant day or the off-study date. */
  timing: string | null;
  acuteGrade: string;
  /** Null unless the patient has chronic GVHD. */
  chronicSeverity: string | null;
  openAes: string;
  marks: PatientMark[];
}

function describeTiming({ offStudyDate, transplantDate }: Patient, today: CalendarDate): string | null {
  if (offStudyDate !== null) return `Left ${formatDate(offStudyDate)}`;
  return transplantDate === null ? null : formatTransplantDay(getTransplantDay(transplantDate, today));
}

function describeAcuteGrade({ latestAcute }: PatientSummary): string {
  if (latestAcute === null) return 'Not staged';
  const grade = `aGVHD ${formatAcuteGrade(latestAcute.grade)}`;
  return latestAcute.isPartial ? `${grade}, partial` : grade;
}

function describeChronicSeverity({ chronicSeverity }: PatientSummary): string | null {
  return chronicSeverity === null || chronicSeverity === 'none' ? null : `cGVHD ${chronicSeverity}`;
}

export function describePatientRow({ patient, summary }: PatientListEntry, now: Date): PatientRowText {
  const today = toCalendarDate(now);
  const [earliestDeadline] = summary.saeDeadlines;
  const marks: PatientMark[] = [];
  if (summary.hasFatalAe) marks.push({ label: 'Fatal AE', tone: 'neutral' });
  if (earliestDeadline !== undefined)
    marks.push({ label: `SAE ${formatSaeCountdown(earliestDeadline, now)}`, tone: 'error' });
  else if (summary.hasOpenSae) marks.push({ label: 'Open SAE', tone: 'info' });
  if (isGvhdDue(patient, summary, today)) marks.push({ label: 'GVHD due', tone: 'info' });

  return {
    timing: describeTiming(patient, today),
    acuteGrade: describeAcuteGrade(summary),
    chronicSeverity: describeChronicSeverity(summary),
    openAes: summary.openAeCount === 0 ? 'No open AEs' : formatCount(summary.openAeCount, 'open AE'),
    marks,
  };
}
