import type { PatientListEntry } from '@/sync/local-records';

import { SECTIONS, type RosterPatient, type Section } from '@/features/roster/patient-roster';

export interface SectionItem {
  section: Section;
  title: string;
  patientCount: number;
}

/** A patient's item is its entry itself, so that FlashList skips a row whose patient has not changed. */
export type PatientListItem = SectionItem | PatientListEntry;

export function isSectionItem(item: PatientListItem): item is SectionItem {
  return 'section' in item;
}

/** Returns a header and the rows of each section that has patients. */
export function buildListItems(patients: readonly RosterPatient[], showsStruck: boolean): PatientListItem[] {
  const hasUrgentPatients = patients.some(({ section }) => section === 'needsAttention');
  const titles: Record<Section, string> = {
    needsAttention: 'Needs attention',
    onStudy: hasUrgentPatients ? 'Other patients' : 'On study',
    offStudy: 'Off study',
    struck: 'Struck',
  };

  return SECTIONS.flatMap((section): PatientListItem[] => {
    const entries = patients.filter((patient) => patient.section === section).map(({ entry }) => entry);
    if (entries.length === 0) return [];
    const header = { section, title: titles[section], patientCount: entries.length };
    return section === 'struck' && !showsStruck ? [header] : [header, ...entries];
  });
}
