import type { Schemas } from '@/api/api-types';
import { listEventsToSign, MAX_REVIEW_EVENT_COUNT, type ReviewEvent } from '@/features/review/review-event';
import type { SyncEngine } from '@/sync/sync-engine';

export interface ReviewSnapshot {
  events: ReviewEvent[];
  /** The server history that the events' sequences belong to. A restore reuses sequences. */
  historyId: string;
}

/** Reads the patients' events that need a signature, or only `toxicityId`, up to the size of one review. */
export async function readReviewSnapshot(
  engine: SyncEngine,
  patientIds: string[],
  toxicityId?: string,
): Promise<ReviewSnapshot> {
  const historyId = engine.getHistoryId();
  if (historyId === null) throw new Error('historyId is null before the first pull');
  const charts = await Promise.all(patientIds.map((patientId) => engine.readChart(patientId)));
  const events = charts
    .flatMap((chart) => (chart === null ? [] : listEventsToSign(chart, engine.getSiteDirectory())))
    .filter(({ toxicity }) => toxicityId === undefined || toxicity.id === toxicityId)
    .slice(0, MAX_REVIEW_EVENT_COUNT);
  return { events, historyId };
}

/** Lists the events to sign with the sequences that the review shows. An event with unsent edits has none. */
export function listShownToxicities(
  events: ReviewEvent[],
  excludedIds: string[],
): Schemas['SignRequest']['toxicities'] {
  return events.flatMap(({ toxicity: { id }, shownSequence }) =>
    shownSequence === null || excludedIds.includes(id) ? [] : { toxicityId: id, shownSequence },
  );
}

/** Lists the `events` that `earlierEvents` lacked or showed at another sequence. */
export function listChangedEvents(events: ReviewEvent[], earlierEvents: ReviewEvent[]): ReviewEvent[] {
  const earlierSequences = new Map(earlierEvents.map((event) => [event.toxicity.id, event.shownSequence]));
  return events.filter(({ toxicity, shownSequence }) => earlierSequences.get(toxicity.id) !== shownSequence);
}
