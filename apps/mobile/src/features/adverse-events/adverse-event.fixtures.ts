import type { ScoreEntry, Toxicity } from '@/sync/local-records';

const RECORD = {
  siteId: 'site',
  patientId: 'patient',
  version: 1,
  sequence: 1,
  createdSequence: 1,
  status: 'active',
  struckReason: null,
  struckBy: null,
  createdAt: '2026-12-13T09:00:00Z',
  syncState: 'synced',
} as const;

export function buildToxicity(fields: Partial<Toxicity> = {}): Toxicity {
  return {
    ...RECORD,
    id: 'toxicity',
    createdBy: 'coordinator',
    termCode: '10012727',
    verbatimTerm: null,
    attribution: 'possible',
    attributionSetBy: 'coordinator',
    onsetDate: '2026-12-13',
    resolvedDate: null,
    outcome: null,
    actionTaken: null,
    expectedness: null,
    presentAtBaseline: false,
    serious: false,
    seriousCriteria: [],
    awareAt: null,
    reportedAt: null,
    ...fields,
  };
}

export function buildScoreEntry(grade: number, assessedOn: string): ScoreEntry {
  return {
    ...RECORD,
    id: `score of ${assessedOn}`,
    toxicityId: 'toxicity',
    createdBy: 'coordinator',
    grade,
    assessedOn,
  };
}
