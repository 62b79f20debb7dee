import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  formatDate,
  formatDayAndMonth,
  formatSignedDay,
  formatTransplantDay,
  getTransplantDay,
  padWithZeros,
} from '../values';
import { type TimelineAxis } from './axis';

export interface TimelineTick {
  /** The start of the tick's day, from 0 to 1 along the axis. */
  position: number;
  label: string;
}

// What fits on the narrowest phone.
const MAX_DAY_TICK_COUNT = 6;
const MAX_DATE_TICK_COUNT = 4;

const TRANSPLANT_DAY_STEPS = [1, 2, 7, 14, 20, 30, 50, 100, 180];
const CALENDAR_DAY_STEPS = [2, 7, 10, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6];
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;
const MONTHS_PER_YEAR = 12;

/** Returns ticks in transplant days, or in calendar dates when `transplantDate` is null. */
export function listTicks(axis: TimelineAxis, transplantDate: CalendarDate | null): TimelineTick[] {
  if (transplantDate !== null) return listTransplantDayTicks(axis, transplantDate);
  return axis.dayCount > MAX_DATE_TICK_COUNT * DAYS_PER_MONTH ? listMonthTicks(axis) : listDateTicks(axis);
}

function listTransplantDayTicks(
  { startDate, dayCount }: TimelineAxis,
  transplantDate: CalendarDate,
): TimelineTick[] {
  const firstDay = getTransplantDay(transplantDate, startDate);
  const step = chooseStep(dayCount / MAX_DAY_TICK_COUNT, TRANSPLANT_DAY_STEPS, DAYS_PER_YEAR);
  return listMultiples(step, firstDay, firstDay + dayCount - 1).map((day) => ({
    position: (day - firstDay) / dayCount,
    label: day === 0 ? formatTransplantDay(day) : formatSignedDay(day),
  }));
}

function listDateTicks({ startDate, dayCount }: TimelineAxis): TimelineTick[] {
  const step = chooseStep(dayCount / MAX_DATE_TICK_COUNT, CALENDAR_DAY_STEPS, DAYS_PER_MONTH);
  return listMultiples(step, 0, dayCount - 1).map((day) => ({
    position: day / dayCount,
    label: formatDayAndMonth(addCalendarDays(startDate, day)),
  }));
}

function listMonthTicks({ startDate, endDate, dayCount }: TimelineAxis): TimelineTick[] {
  const firstMonth = getMonthIndex(addCalendarDays(startDate, -1)) + 1;
  const lastMonth = getMonthIndex(endDate);
  const step = chooseStep((lastMonth - firstMonth + 1) / MAX_DATE_TICK_COUNT, MONTH_STEPS, MONTHS_PER_YEAR);
  return listMultiples(step, firstMonth, lastMonth)
    .map(getFirstDateOfMonth)
    .map((date) => ({
      position: countDaysBetween(startDate, date) / dayCount,
      label: formatDate(date).slice('01 '.length),
    }));
}

/** Returns the first of `steps` that reaches `minimumStep`, or else the first multiple of `largeStep` that does. */
function chooseStep(minimumStep: number, steps: number[], largeStep: number): number {
  return steps.find((step) => step >= minimumStep) ?? Math.ceil(minimumStep / largeStep) * largeStep;
}

function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const multiples = [];
  for (let value = Math.ceil(minimum / step) * step; value <= maximum; value += step) multiples.push(value);
  return multiples;
}

/** Months since January of year 0. */
function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function getFirstDateOfMonth(monthIndex: number): CalendarDate {
  const month = padWithZeros((monthIndex % MONTHS_PER_YEAR) + 1, 2);
  return `${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${month}-01`;
}
