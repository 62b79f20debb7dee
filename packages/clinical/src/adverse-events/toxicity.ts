import { findCtcaeTerm } from '../ctcae';
import { type CalendarDate, groupBy, isActive, type OrderedEntry } from '../values';
import { type Outcome } from './vocabulary';

export interface ToxicityState extends Pick<OrderedEntry, 'status'> {
  resolvedDate: CalendarDate | null;
}

export interface ToxicityTerm {
  termCode: string;
  verbatimTerm: string | null;
}

export function isOpenToxicity(toxicity: ToxicityState): boolean {
  return isActive(toxicity) && toxicity.resolvedDate === null;
}

/** A recovered outcome requires a resolved date. */
export function isRecoveredOutcome(outcome: Outcome | null): boolean {
  return outcome === 'recovered' || outcome === 'recoveredWithSequelae';
}

/** An ongoing outcome contradicts a resolved date. */
export function isOngoingOutcome(outcome: Outcome | null): boolean {
  return outcome === 'recovering' || outcome === 'notRecovered';
}

/** Returns the verbatim text of an "Other, specify" term, and the catalog's name for any other term. */
export function getDisplayTerm(toxicity: ToxicityTerm, ctcaeVersion: string): string {
  return (
    toxicity.verbatimTerm ??
    findCtcaeTerm(ctcaeVersion, toxicity.termCode)?.term ??
    `CTCAE ${ctcaeVersion} term ${toxicity.termCode}`
  );
}

/** Indexes scores, comments or signatures by `toxicityId`, keeping their order. */
export function groupByToxicity<Child extends { toxicityId: string }>(
  children: readonly Child[],
): Map<string, Child[]> {
  return groupBy(children, (child) => child.toxicityId);
}
