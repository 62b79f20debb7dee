import {
  getSignatureState,
  type GradePeriod,
  groupByToxicity,
  isActive,
  listGradePeriods,
  type Outcome,
  SDTM_ACTIONS_TAKEN,
  SDTM_OUTCOMES,
  type SeriousCriterion,
  type SignatureState,
} from '@graftline/clinical';

import { type AdverseEvent, listAdverseEvents } from '@/features/adverse-events/adverse-event';
import { getWorstSyncState } from '@/features/records/worst-sync-state';
import type { PatientChart, Study } from '@/sync/local-records';

import type { CsvColumns } from './format-csv';

interface GradePeriodRow {
  event: AdverseEvent;
  period: GradePeriod;
  outcome: Outcome | null;
  signatureState: SignatureState;
}

/** The columns up to AESMIE are variables of the SDTM AE domain. */
export const ADVERSE_EVENT_COLUMNS: CsvColumns<GradePeriodRow> = {
  AESEQ: (_row, rowIndex) => rowIndex + 1,
  AEGRPID: ({ event }) => event.toxicity.id,
  AETERM: ({ event }) => event.displayTerm,
  AELLT: ({ event }) => event.term?.term ?? null,
  AELLTCD: ({ event }) => event.toxicity.termCode,
  AEBODSYS: ({ event }) => event.term?.socClass ?? null,
  AETOXGR: ({ period }) => period.grade,
  AESER: ({ event }) => event.toxicity.serious,
  AEREL: ({ event }) => event.toxicity.attribution.toUpperCase(),
  AEACN: ({ event: { toxicity } }) => toxicity.actionTaken && SDTM_ACTIONS_TAKEN[toxicity.actionTaken],
  AEOUT: ({ outcome }) => outcome && SDTM_OUTCOMES[outcome],
  AESTDTC: ({ period }) => period.startDate,
  AEENDTC: ({ period }) => period.endDate,
  AESDTH: ({ event }) => meetsCriterion(event, 'death'),
  AESLIFE: ({ event }) => meetsCriterion(event, 'lifeThreatening'),
  AESHOSP: ({ event }) => meetsCriterion(event, 'hospitalization'),
  AESDISAB: ({ event }) => meetsCriterion(event, 'disability'),
  AESCONG: ({ event }) => meetsCriterion(event, 'congenitalAnomaly'),
  AESMIE: ({ event }) => meetsCriterion(event, 'medicallyImportant'),
  EXPECTEDNESS: ({ event }) => event.toxicity.expectedness,
  PRESENT_AT_BASELINE: ({ event }) => event.toxicity.presentAtBaseline,
  SIGNATURE_STATE: ({ signatureState }) => signatureState,
  SYNC_STATE: ({ event }) => getWorstSyncState([event.toxicity, ...event.scores]),
};

/** Lists the events in the order of their entry, so that a new event does not renumber the others. */
export function listGradePeriodRows(chart: PatientChart, { ctcaeVersion }: Study): GradePeriodRow[] {
  const signaturesByToxicityId = groupByToxicity(chart.signatures);
  const activeEvents = listAdverseEvents(chart, ctcaeVersion).filter(({ toxicity }) => isActive(toxicity));

  return activeEvents.flatMap((event) => {
    const { toxicity, scores } = event;
    const signatureState = getSignatureState(toxicity, scores, signaturesByToxicityId.get(toxicity.id) ?? []);
    return listGradePeriods(toxicity, scores).map((period, index, periods) => ({
      event,
      period,
      // The event went on after each earlier period, so only the last one can have ended in recovery or death.
      outcome: index === periods.length - 1 ? toxicity.outcome : 'notRecovered',
      signatureState,
    }));
  });
}

/** Null when the event has no criteria on record. */
function meetsCriterion({ toxicity }: AdverseEvent, criterion: SeriousCriterion): boolean | null {
  const { serious, seriousCriteria } = toxicity;
  return serious && seriousCriteria.length > 0 ? seriousCriteria.includes(criterion) : null;
}
