import { type CalendarDate, countDaysBetween, formatDate } from './calendar-date';

/** The transplant date itself is day 0. */
export function getTransplantDay(transplantDate: CalendarDate, date: CalendarDate): number {
  return countDaysBetween(transplantDate, date);
}

/** `+32`, `0` or `−4` */
export function formatSignedDay(transplantDay: number): string {
  if (transplantDay === 0) return '0';
  return transplantDay > 0 ? `+${transplantDay}` : `−${-transplantDay}`;
}

/** `Day +32`, `Day 0` or `Day −4` */
export function formatTransplantDay(transplantDay: number): string {
  return `Day ${formatSignedDay(transplantDay)}`;
}

/** `09 Jan 2027 · Day +32`, or the date alone for a patient with no transplant date. */
export function formatDateWithTransplantDay(date: CalendarDate, transplantDate: CalendarDate | null): string {
  if (transplantDate === null) return formatDate(date);
  return `${formatDate(date)} · ${formatTransplantDay(getTransplantDay(transplantDate, date))}`;
}
