import { toCalendarDate } from '@graftline/clinical';

const PART_MAX_LENGTH = 40;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** `BMT-2701_S-014_summary_2027-01-09.pdf`: only characters that every file system and mail client accepts. */
export function buildFileName(parts: string[], extension: 'pdf' | 'csv', now = new Date()): string {
  return `${[...parts.map(sanitizePart).filter(Boolean), toCalendarDate(now)].join('_')}.${extension}`;
}

function sanitizePart(part: string): string {
  const words =
    part
      .normalize('NFKD')
      .replace(COMBINING_MARKS, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  return words.join('-').slice(0, PART_MAX_LENGTH);
}
