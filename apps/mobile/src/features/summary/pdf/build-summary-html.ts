import { formatDate, formatList, isActive } from '@graftline/clinical';

import type { Html } from '@/features/documents/html/html';
import { renderDocument } from '@/features/documents/html/render-document';
import { formatPatientLabel } from '@/features/records/patient-label';
import { SECTION_TITLES, SUMMARY_SECTIONS, type SummarySection } from '@/features/summary/summary-sections';
import type { SyncState } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

import { renderAdverseEventSection } from './adverse-event-section';
import { renderAuditSection } from './audit-section';
import { renderDrugSection } from './drug-section';
import { SYNC_TAGS } from './fragments';
import { renderAcuteSection, renderChronicSection } from './gvhd-sections';
import type { SummaryChart, SummaryInput } from './summary-input';
import { renderTimelineSection } from './timeline-section';

const SECTION_RENDERERS: Record<SummarySection, (input: SummaryInput) => Html> = {
  adverseEvents: renderAdverseEventSection,
  acute: renderAcuteSection,
  chronic: renderChronicSection,
  drugs: renderDrugSection,
  timeline: renderTimelineSection,
  audit: renderAuditSection,
};

export function buildSummaryHtml(input: SummaryInput): string {
  const { chart, sections, origin } = input;
  const { transplantDate } = chart.patient;
  return renderDocument({
    kind: 'Patient summary',
    title: `Subject ${formatPatientLabel(chart.patient)}`,
    origin,
    facts: {
      'Transplant (Day 0)': transplantDate === null ? 'Not set' : formatDate(transplantDate),
      Status: describeStudyStatus(chart),
    },
    warnings: listWarnings(input),
    sections: sections.map((section) => SECTION_RENDERERS[section](input)),
    footnote: buildFootnote(sections),
  });
}

function describeStudyStatus({ patient }: SummaryChart): string {
  if (!isActive(patient)) return 'Struck';
  if (patient.offStudyDate === null) return 'On study';
  return `Off study since ${formatDate(patient.offStudyDate)}: ${patient.offStudyReason}`;
}

function listWarnings({ chart, members }: SummaryInput): string[] {
  const { patient } = chart;
  const warnings = [
    !isActive(patient) &&
      `This patient was struck by ${getMemberName(members, patient.struckBy)}: ${patient.struckReason}`,
    patient.syncState !== 'synced' &&
      `${SYNC_TAGS[patient.syncState]}: the latest change to the patient’s details.`,
    hasEntryInState(chart, 'pending') &&
      `Entries marked “${SYNC_TAGS.pending}” had not reached the server when this was prepared.`,
    hasEntryInState(chart, 'rejected') &&
      `Entries marked “${SYNC_TAGS.rejected}” have a change that the server refused.`,
  ];
  return warnings.filter((warning) => warning !== false);
}

function hasEntryInState(chart: SummaryChart, state: SyncState): boolean {
  const { toxicities, scoreEntries, comments, acuteAssessments, chronicAssessments, drugCourses } = chart;
  return [toxicities, scoreEntries, comments, acuteAssessments, chronicAssessments, drugCourses].some(
    (records) => records.some(({ syncState }) => syncState === state),
  );
}

function buildFootnote(sections: readonly SummarySection[]): string {
  const strikeNote = 'A crossed-out entry was struck as a mistake. It stays on record and is in no count.';
  const omittedTitles = SUMMARY_SECTIONS.filter((section) => !sections.includes(section)).map(
    (section) => SECTION_TITLES[section],
  );
  return omittedTitles.length === 0
    ? strikeNote
    : `${strikeNote} Not included: ${formatList(omittedTitles)}.`;
}
