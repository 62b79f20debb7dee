import type { PatientSummary } from '@graftline/clinical';

import type { PullPage } from './protocol/messages';

type PulledRecords = PullPage['records'];

/** The tables that a phone writes to. */
export type RecordTable = Exclude<keyof PulledRecords, 'signatures'>;

/** A record is `pending` until a pull has stored the server's version of its last edit. */
export type SyncState = 'synced' | 'pending' | 'rejected';

interface LocalFields {
  /** Null until the record is first pulled. */
  sequence: number | null;
  createdSequence: number | null;
  syncState: SyncState;
}

export type LocalRecord<Table extends RecordTable = RecordTable> = {
  [Name in RecordTable]: Omit<PulledRecords[Name][number], keyof LocalFields> & LocalFields;
}[Table];

export type Patient = LocalRecord<'patients'>;
export type Toxicity = LocalRecord<'toxicities'>;
export type ScoreEntry = LocalRecord<'scoreEntries'>;
export type Comment = LocalRecord<'comments'>;
export type AcuteAssessment = LocalRecord<'acuteAssessments'>;
export type ChronicAssessment = LocalRecord<'chronicAssessments'>;
export type DrugCourse = LocalRecord<'drugCourses'>;
export type Signature = PulledRecords['signatures'][number];
export type Site = NonNullable<PullPage['site']>;
export type Study = PullPage['studies'][number];
export type Member = PullPage['members'][number];

/** One patient's records with the outbox applied, struck ones included, in creation order with unsent ones last. */
export interface PatientChart {
  patient: Patient;
  toxicities: Toxicity[];
  scoreEntries: ScoreEntry[];
  comments: Comment[];
  acuteAssessments: AcuteAssessment[];
  chronicAssessments: ChronicAssessment[];
  drugCourses: DrugCourse[];
  signatures: Signature[];
}

export interface PatientListEntry {
  patient: Patient;
  summary: PatientSummary;
  /** The worst state among the patient's outbox items. */
  syncState: SyncState;
}

export interface SiteDirectory {
  /** Null before the first pull. */
  site: Site | null;
  studies: Study[];
  members: Member[];
}
