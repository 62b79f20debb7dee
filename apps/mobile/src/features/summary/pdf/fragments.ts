import {
  type CalendarDate,
  formatDate,
  formatTransplantDay,
  getTransplantDay,
  isActive,
} from '@graftline/clinical';

import {
  createElementRenderer,
  html,
  type Html,
  type HtmlContent,
  joinHtml,
} from '@/features/documents/html/html';
import type { LocalRecord, Member, SyncState } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

export const SYNC_TAGS = { pending: 'Waiting to sync', rejected: 'Not accepted' };

type Strike = Pick<LocalRecord, 'status' | 'struckBy' | 'struckReason'>;

/** `4 events · 3 open`, without the null and false parts. */
export function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const renderLine = createElementRenderer('div');

export const renderSecondaryLine = createElementRenderer('div', 'secondary');

/** Keeps the line breaks of its text. */
export const renderFreeText = createElementRenderer('span', 'free-text');

/** Omits the null and false lines. */
export function renderLines(lines: HtmlContent[]): Html {
  return joinHtml(lines.filter(Boolean).map(renderLine));
}

export function renderBadge(label: string, severity: number | null): Html {
  return html`<span class="badge severity-${severity}">${label}</span>`;
}

export function renderDate(date: CalendarDate, transplantDate: CalendarDate | null): HtmlContent {
  const day = transplantDate && formatTransplantDay(getTransplantDay(transplantDate, date));
  return [formatDate(date), day && renderSecondaryLine(day)];
}

export function renderSyncTag({ syncState }: { syncState: SyncState }): Html | null {
  return syncState === 'synced' ? null : html` <span class="tag">${SYNC_TAGS[syncState]}</span>`;
}

export function renderStrikeNote(record: Strike, members: Member[]): Html | null {
  if (isActive(record)) return null;
  return html`<b>Struck by ${getMemberName(members, record.struckBy)}:</b> ${record.struckReason}`;
}

/** `2 struck`, or null when none is. */
export function describeStruckCount(records: Strike[]): string | null {
  const struckCount = records.filter((record) => !isActive(record)).length;
  return struckCount === 0 ? null : `${struckCount} struck`;
}
