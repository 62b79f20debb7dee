import { SYNCED_RECORD_FIELDS } from '@/features/records/record.fixtures';
import type { ScoreEntry, Toxicity } from '@/sync/local-records';

export function buildToxicity(fields: Partial<Toxicity> = {}): Toxicity {
  return {
    ...SYNCED_RECORD_FIELDS,
    id: 'toxicity',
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
    ...SYNCED_RECORD_FIELDS,
    id: `score of ${assessedOn}`,
    toxicityId: 'toxicity',
    grade,
    assessedOn,
  };
}
