import { buildScoreEntry, buildToxicity } from '@/features/adverse-events/adverse-event.fixtures';
import type { PatientChart, SiteDirectory } from '@/sync/local-records';

import type { AuditEntry } from './audit-entry';
import type { AuditEvent } from './fetch-audit-events';
import { listAuditEntries } from './list-audit-entries';

export const DIRECTORY: SiteDirectory = {
  site: { id: 'site', name: 'Transplant Research Unit' },
  studies: [
    {
      id: 'study',
      siteId: 'site',
      name: 'BMT-2701',
      protocolNo: null,
      ctcaeVersion: '5.0',
      acuteCriteria: 'seattle',
      sequence: 1,
    },
  ],
  members: [
    { id: 'coordinator', displayName: 'Coordinator', role: 'coordinator', isActive: true, sequence: 1 },
    { id: 'nurse', displayName: 'Study Nurse', role: 'coordinator', isActive: true, sequence: 1 },
  ],
};

/** S-001 with Diarrhea (id `toxicity`) and its score of grade 2 (id `score`). */
export function buildChart(records: Partial<PatientChart> = {}): PatientChart {
  const toxicity = buildToxicity();
  return {
    patient: {
      ...toxicity,
      id: 'patient',
      studyId: 'study',
      subjectId: 'S-001',
      initials: 'JD',
      mrnEnc: null,
      mrnIndex: null,
      dobEnc: null,
      transplantDate: null,
      offStudyDate: null,
      offStudyReason: null,
    },
    toxicities: [toxicity],
    scoreEntries: [{ ...buildScoreEntry(2, '2026-12-13'), id: 'score' }],
    comments: [],
    acuteAssessments: [],
    chronicAssessments: [],
    drugCourses: [],
    signatures: [],
    ...records,
  };
}

export type EventFields = Partial<Omit<AuditEvent, 'oldValue' | 'newValue'>> & {
  oldValue?: unknown;
  newValue?: unknown;
};

/** By default, the nurse's update of the chart's toxicity. `oldValue` and `newValue` are encoded as JSON. */
export function buildEvent({ oldValue = null, newValue = null, ...fields }: EventFields): AuditEvent {
  return {
    id: 'event',
    siteId: 'site',
    sequence: 1,
    entityType: 'toxicities',
    entityId: 'toxicity',
    parentId: null,
    patientId: 'patient',
    action: 'update',
    field: null,
    oldValue: oldValue === null ? null : JSON.stringify(oldValue),
    newValue: newValue === null ? null : JSON.stringify(newValue),
    reason: null,
    userId: 'nurse',
    at: '2026-12-27T09:41:00Z',
    itemId: 'item',
    recordedAt: '2026-12-27T09:10:00Z',
    firstAppliedAt: null,
    version: 1,
    isApplied: true,
    isCascade: false,
    isConflict: Boolean(fields.otherUserId),
    otherUserId: null,
    chainHash: '',
    ...fields,
  };
}

/** The entry of one edit that caused `events`. */
export function buildEntry(...events: EventFields[]): AuditEntry {
  const [entry, ...otherEntries] = listAuditEntries(events.map(buildEvent));
  if (entry === undefined || otherEntries.length > 0) throw new Error('events must form exactly one entry');
  return entry;
}
