import type { Study } from '@/sync/local-records';
import type { SyncEngine } from '@/sync/sync-engine';

/** Who made a document, when, and from which data. Times are ISO 8601 timestamps. */
export interface DocumentOrigin {
  study: Study;
  siteName: string;
  authorName: string;
  createdAt: string;
  lastSyncedAt: string;
}

export function getDocumentOrigin(engine: SyncEngine, studyId: string, authorName: string): DocumentOrigin {
  const { site, studies } = engine.getSiteDirectory();
  const { lastSyncedAt } = engine.getStatus();
  const study = studies.find(({ id }) => id === studyId);
  if (site === null || lastSyncedAt === null || study === undefined) {
    throw new Error(`No completed sync has delivered studyId ${studyId}`);
  }
  return { study, siteName: site.name, authorName, createdAt: new Date().toISOString(), lastSyncedAt };
}

/** Identifies the study in file names, page footers and CSV rows. */
export function getStudyCode({ protocolNo, name }: Study): string {
  return protocolNo ?? name;
}
