import { setTimeout as sleep } from 'node:timers/promises';

import {
  buildCommentEdit,
  buildPatientEdit,
  buildScoreEdit,
  buildToxicityEdit,
} from '../testing/sync/sample-edits';
import type { RunningPhone } from './running-phone';

/** Shorter than a sync under this load, so that each phone starts a push as soon as its last sync ends. */
const SAVE_INTERVAL_MS = 50;
/** Keeps the size of a test independent of how long its outage lasts. */
const MAX_WAITING_ITEM_COUNT = 90;

interface PushLoad {
  /** Resolves to the ids of all records that the phones saved. */
  stopLoad(): Promise<string[]>;
}

/** Makes each phone enroll a patient and then save adverse events continuously. */
export function startPushLoad(phones: RunningPhone[], studyId: string): PushLoad {
  let isRunning = true;

  async function saveRecords({ engine }: RunningPhone, index: number): Promise<string[]> {
    const patient = buildPatientEdit({ studyId, subjectId: `S-${index}` });
    const recordIds = [patient.recordId];
    await engine.saveEdits([patient]);
    while (isRunning) {
      await sleep(SAVE_INTERVAL_MS);
      if (engine.getStatus().waitingCount >= MAX_WAITING_ITEM_COUNT) continue;
      const toxicity = buildToxicityEdit(patient, { onsetDate: '2024-03-01' });
      const edits = [
        toxicity,
        buildScoreEdit(toxicity, { assessedOn: '2024-03-01' }),
        buildCommentEdit(toxicity),
      ];
      await engine.saveEdits(edits);
      recordIds.push(...edits.map(({ recordId }) => recordId));
    }
    return recordIds;
  }

  const recordIdsByPhone = Promise.all(phones.map(saveRecords));
  return {
    async stopLoad() {
      isRunning = false;
      return (await recordIdsByPhone).flat();
    },
  };
}
