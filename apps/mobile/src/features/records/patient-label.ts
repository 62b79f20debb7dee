import { type CalendarDate, formatTransplantDay, getTransplantDay } from '@graftline/clinical';

import { type Patient } from '@/sync/local-records';

/** `S-014 · MK` */
export function formatPatientLabel(patient: Pick<Patient, 'subjectId' | 'initials'>): string {
  return `${patient.subjectId} · ${patient.initials}`;
}

/** `S-014 · MK · Day +32`, without the day for a patient who has no transplant date. */
export function formatPatientSubtitle(patient: Patient, date: CalendarDate): string {
  if (patient.transplantDate === null) return formatPatientLabel(patient);
  const transplantDay = getTransplantDay(patient.transplantDate, date);
  return `${formatPatientLabel(patient)} · ${formatTransplantDay(transplantDay)}`;
}
