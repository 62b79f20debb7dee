import {
  ACTION_TAKEN_LABELS,
  ATTRIBUTION_LABELS,
  EXPECTEDNESS_LABELS,
  findDeathDate,
  formatDate,
  formatGrade,
  getWorstGrade,
  OUTCOME_LABELS,
} from '@graftline/clinical';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { formatPatientLabel } from '@/features/records/patient-label';
import { type Patient } from '@/sync/local-records';

/** `Mucositis oral · S-014 · MK` */
export function formatEventLabel(event: AdverseEvent, patient: Patient): string {
  return `${event.displayTerm} · ${formatPatientLabel(patient)}`;
}

/** `Gastrointestinal disorders · CTCAE 5.0`. Under a verbatim term, the catalog's term replaces the organ class. */
export function describeTerm({ toxicity, term, ctcaeVersion }: AdverseEvent): string {
  if (term === undefined) return `CTCAE ${ctcaeVersion}`;
  return `${toxicity.verbatimTerm === null ? term.socClass : term.term} · CTCAE ${ctcaeVersion}`;
}

/** Lists the event's recorded values. An optional field that is blank has no entry. */
export function listEventFacts({ toxicity, scores }: AdverseEvent): { label: string; value: string }[] {
  const { onsetDate, attribution, resolvedDate, outcome, actionTaken, expectedness } = toxicity;
  const worstGrade = getWorstGrade(scores);
  // A struck event has no active score to give the date.
  const deathDate = findDeathDate(scores) ?? (outcome === 'fatal' ? resolvedDate : null);
  const valuesByLabel = {
    Onset: formatDate(onsetDate),
    Attribution: ATTRIBUTION_LABELS[attribution],
    Worst: worstGrade === null ? null : formatGrade(worstGrade),
    'Date of death': deathDate && formatDate(deathDate),
    Resolved: resolvedDate === null || resolvedDate === deathDate ? null : formatDate(resolvedDate),
    Outcome: outcome && OUTCOME_LABELS[outcome],
    'Action taken': actionTaken && ACTION_TAKEN_LABELS[actionTaken],
    Expectedness: expectedness && EXPECTEDNESS_LABELS[expectedness],
    Baseline: toxicity.presentAtBaseline ? 'Present' : null,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value === null ? [] : { label, value }));
}
