import { getDisplayTerm } from '../adverse-events';
import { CTCAE_GRADES, findCtcaeTerm } from '../ctcae';
import { type ReportEvent, UNGRADED } from './report-patient';

export const EVENT_FILTERS = ['severe', 'serious', 'related'] as const;
export type EventFilter = (typeof EVENT_FILTERS)[number];

const FILTER_PREDICATES: Record<EventFilter, (event: ReportEvent) => boolean> = {
  severe: (event) => event.worstGrade >= 3,
  serious: (event) => event.isSerious,
  related: (event) => event.isRelated,
};

export interface EventTallyRow {
  label: string;
  patientCount: number;
  /** Indexed by the patient's worst grade in this row, from `UNGRADED` to 5. Adds up to `patientCount`. */
  countsByGrade: number[];
}

export interface OrganClassTally {
  total: EventTallyRow;
  /** Most frequent first. */
  terms: EventTallyRow[];
}

export interface EventTable {
  total: EventTallyRow;
  /** In alphabetical order. */
  organClasses: OrganClassTally[];
}

/**
 * Counts patients by term, by organ class and in total, over the events that pass every filter. It takes one
 * patient at a time, so that a caller can pause between them.
 */
export class EventTally {
  private readonly total = createRow('Any adverse event');
  private readonly organClassesByName = new Map<string, OrganClassTally>();
  private readonly rowsByTermKey = new Map<string, EventTallyRow[]>();

  constructor(
    private readonly ctcaeVersion: string,
    private readonly filters: readonly EventFilter[],
  ) {}

  addPatient(events: readonly ReportEvent[]): void {
    const worstGrades = new Map<EventTallyRow, number>();
    for (const event of events) {
      if (!this.filters.every((filter) => FILTER_PREDICATES[filter](event))) continue;
      for (const row of this.getRows(event)) {
        worstGrades.set(row, Math.max(event.worstGrade, worstGrades.get(row) ?? UNGRADED));
      }
    }
    for (const [row, grade] of worstGrades) {
      row.patientCount += 1;
      row.countsByGrade[grade] = (row.countsByGrade[grade] ?? 0) + 1;
    }
  }

  getTable(): EventTable {
    const organClasses = [...this.organClassesByName.values()]
      .map(({ total, terms }) => ({ total, terms: [...terms].sort(compareMostFrequentFirst) }))
      .sort((left, right) => compareLabels(left.total, right.total));
    return { total: this.total, organClasses };
  }

  /** Returns the three rows that count `event`: those of its term, its organ class and the whole table. */
  private getRows(event: ReportEvent): EventTallyRow[] {
    const termKey = event.termCode + (event.verbatimTerm?.toLowerCase().replace(/\s+/g, ' ') ?? '');
    const rows = this.rowsByTermKey.get(termKey) ?? this.addTerm(event);
    this.rowsByTermKey.set(termKey, rows);
    return rows;
  }

  private addTerm(event: ReportEvent): EventTallyRow[] {
    const className = findCtcaeTerm(this.ctcaeVersion, event.termCode)?.socClass ?? 'Unknown organ class';
    const organClass = this.organClassesByName.get(className) ?? { total: createRow(className), terms: [] };
    this.organClassesByName.set(className, organClass);

    const displayTerm = getDisplayTerm(event, this.ctcaeVersion);
    const termRow = createRow(event.verbatimTerm === null ? displayTerm : `Other: ${displayTerm}`);
    organClass.terms.push(termRow);
    return [termRow, organClass.total, this.total];
  }
}

function createRow(label: string): EventTallyRow {
  return { label, patientCount: 0, countsByGrade: [UNGRADED, ...CTCAE_GRADES].map(() => 0) };
}

function compareLabels(left: EventTallyRow, right: EventTallyRow): number {
  return left.label < right.label ? -1 : 1;
}

function compareMostFrequentFirst(left: EventTallyRow, right: EventTallyRow): number {
  return right.patientCount - left.patientCount || compareLabels(left, right);
}
