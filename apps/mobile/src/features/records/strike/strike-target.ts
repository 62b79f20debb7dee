import { type CalendarDate } from '@graftline/clinical';

import { type Edit } from '@/sync/edits';
import { type LocalRecord, type RecordTable } from '@/sync/local-records';

/** A record, with the description by which the user recognizes it before striking it. */
export interface StrikeTarget {
  table: RecordTable;
  record: LocalRecord;
  /** Records of the same table that are struck with `record`, for the same reason. */
  additionalRecords?: LocalRecord[];
  /** Edits of other records that are saved with the strike, and the sentence that tells the user of them. */
  sideEffect?: { edits: Edit[]; description: string };
  title: string;
  date?: CalendarDate;
  tile?: { label: string | number; severity: number | null };
  /** Replaces the table's wording. */
  wording?: StrikeWording;
}

export interface StrikeWording {
  label: string;
  consequence: string;
  suggestedReasons: string[];
}

const SINGLE_RECORD_CONSEQUENCE = 'It stays in the record, crossed out, with your name and reason.';

const ASSESSMENT_WORDING: StrikeWording = {
  label: 'Strike assessment',
  consequence: SINGLE_RECORD_CONSEQUENCE,
  suggestedReasons: ['Wrong patient', 'Wrong value', 'Duplicate'],
};

const STRIKE_WORDING: Record<RecordTable, StrikeWording> = {
  patients: {
    label: 'Strike patient',
    consequence:
      'The patient leaves the list and every report. Their records stay in the audit trail, with your name and reason.',
    suggestedReasons: ['Enrolled in error', 'Duplicate'],
  },
  toxicities: {
    label: 'Strike toxicity',
    consequence:
      'It stays in the record with its scores and comments, crossed out, with your name and reason.',
    suggestedReasons: ['Wrong patient', 'Wrong term', 'Duplicate'],
  },
  scoreEntries: {
    label: 'Strike score',
    consequence: SINGLE_RECORD_CONSEQUENCE,
    suggestedReasons: ['Wrong patient', 'Wrong grade', 'Duplicate'],
  },
  comments: {
    label: 'Strike comment',
    consequence: `${SINGLE_RECORD_CONSEQUENCE} Reports leave out its text.`,
    suggestedReasons: ['Wrong patient', 'Incorrect', 'Duplicate'],
  },
  acuteAssessments: ASSESSMENT_WORDING,
  chronicAssessments: ASSESSMENT_WORDING,
  drugCourses: {
    label: 'Strike dose',
    consequence: SINGLE_RECORD_CONSEQUENCE,
    suggestedReasons: ['Wrong patient', 'Wrong dose', 'Duplicate'],
  },
};

export function getStrikeWording(target: StrikeTarget): StrikeWording {
  return target.wording ?? STRIKE_WORDING[target.table];
}

export function getStrikeLabel(table: RecordTable): string {
  return STRIKE_WORDING[table].label;
}
