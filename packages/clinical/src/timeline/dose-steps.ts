import { type Course, DOSES_PER_DAY, type Regimen, takesEffect } from '../drugs';
import { addCalendarDays, type CalendarDate } from '../values';
import { listDaySpans } from './day-spans';

export interface DoseStep {
  /** Fractional when several doses start on one day. */
  dayCount: number;
  /** The amount per day as a fraction of the course's highest. Null if it is not comparable. */
  height: number | null;
  isPlanned: boolean;
}

const MICROGRAMS_PER_MILLIGRAM = 1000;
/** The length drawn for a planned dose that has no end. */
const OPEN_PLANNED_DAY_COUNT = 7;

/**
 * Returns the steps of a course's chart, oldest first. Only doses that convert to the scale of
 * `course.displayEntry` get a height: 2 mg/kg followed by 120 mg is not a sixtyfold increase.
 */
export function listDoseSteps(course: Course, today: CalendarDate): DoseStep[] {
  const displayScale = measureRegimen(course.displayEntry).scale;
  const periods = course.periods.filter(takesEffect).map(({ entry, endDate }) => {
    const { startDate } = entry;
    const { amount, scale } = measureRegimen(entry);
    const isPlanned = startDate > today;
    return {
      startDate,
      endDate: endDate ?? (isPlanned ? addCalendarDays(startDate, OPEN_PLANNED_DAY_COUNT - 1) : null),
      amount: scale === displayScale ? amount : null,
      isPlanned,
    };
  });
  const highestAmount = Math.max(...periods.map(({ amount }) => amount ?? 0));

  return listDaySpans(periods, course.startDate, today).map(({ period, startDay, endDay }) => ({
    dayCount: endDay - startDay,
    height: period.amount === null ? null : period.amount / highestAmount,
    isPlanned: period.isPlanned,
  }));
}

/** Two amounts are comparable only if their scales are equal. */
function measureRegimen({ dose, unit, frequency }: Regimen): { amount: number; scale: string } {
  const [amount, baseUnit] = unit === 'mcg' ? [dose / MICROGRAMS_PER_MILLIGRAM, 'mg'] : [dose, unit];
  const dosesPerDay = DOSES_PER_DAY.get(frequency);
  if (dosesPerDay === undefined) return { amount, scale: `${baseUnit}, ${frequency}` };
  return { amount: amount * dosesPerDay, scale: `${baseUnit}/day` };
}
