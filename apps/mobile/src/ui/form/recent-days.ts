import { addCalendarDays, toCalendarDate } from '@graftline/clinical';

export function getDateDaysAgo(dayCount: number, now: Date): string {
  return addCalendarDays(toCalendarDate(now), -dayCount);
}

export const RECENT_DAYS = [
  { label: 'Today', daysAgo: 0 },
  { label: 'Yesterday', daysAgo: 1 },
];

export function findRecentDayLabel(date: string, now: Date): string | undefined {
  return RECENT_DAYS.find(({ daysAgo }) => getDateDaysAgo(daysAgo, now) === date)?.label;
}
