import {
  getSignableSequence,
  getSignatureState,
  groupByToxicity,
  isActive,
  type SignatureState,
} from '@graftline/clinical';

import { type AdverseEvent, listAdverseEvents } from '@/features/adverse-events/adverse-event';
import { getCtcaeVersion } from '@/features/records/find-record';
import type { Patient, PatientChart, SiteDirectory } from '@/sync/local-records';

/** One review shows every event in full on one screen, and one password signs them all. */
export const MAX_REVIEW_EVENT_COUNT = 50;

export interface ReviewEvent extends AdverseEvent {
  patient: Patient;
  signatureState: SignatureState;
  /** The highest sequence of the toxicity and its scores; null while one of them has an unsent edit. */
  shownSequence: number | null;
}

/** Lists the chart's active events that are unsigned or have changed since signing. */
export function listEventsToSign(chart: PatientChart, directory: SiteDirectory): ReviewEvent[] {
  if (!isActive(chart.patient)) return [];
  const signaturesByToxicity = groupByToxicity(chart.signatures);

  return listAdverseEvents(chart, getCtcaeVersion(chart, directory)).flatMap((event) => {
    const { toxicity, scores } = event;
    const signatureState = getSignatureState(toxicity, scores, signaturesByToxicity.get(toxicity.id) ?? []);
    if (!isActive(toxicity) || signatureState === 'signed') return [];
    return {
      ...event,
      patient: chart.patient,
      signatureState,
      shownSequence: getSignableSequence(toxicity, scores),
    };
  });
}
