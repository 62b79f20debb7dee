import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/api-types';

import { STUDY } from './fixed-site';

export type StoredRecord = Record<string, unknown> & { id: string; version: number; sequence: number };
export type Tables = Record<keyof Schemas['PulledRecords'], Map<string, StoredRecord>>;

export interface SiteData {
  historyId: string;
  sequence: number;
  /** A change replaces a record, and never mutates it. */
  tables: Tables;
  resultsByItemId: Map<string, Schemas['ItemResult']>;
}

/** Returns an empty site, or a copy of `source`, under a new `historyId`. */
export function createSiteData(source?: SiteData): SiteData {
  return {
    historyId: randomUUID(),
    sequence: source?.sequence ?? STUDY.sequence,
    tables: {
      patients: new Map(source?.tables.patients),
      toxicities: new Map(source?.tables.toxicities),
      scoreEntries: new Map(source?.tables.scoreEntries),
      comments: new Map(source?.tables.comments),
      acuteAssessments: new Map(source?.tables.acuteAssessments),
      chronicAssessments: new Map(source?.tables.chronicAssessments),
      drugCourses: new Map(source?.tables.drugCourses),
      signatures: new Map(source?.tables.signatures),
    },
    resultsByItemId: new Map(source?.resultsByItemId),
  };
}
