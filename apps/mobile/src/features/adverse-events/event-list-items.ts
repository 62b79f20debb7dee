import { countDaysBetween, isActive, isOpenToxicity } from '@graftline/clinical';

import { type AdverseEvent } from './adverse-event';

export type EventSection = 'Open' | 'Fatal' | 'Resolved' | 'Struck';

export type EventListItem =
  | { type: 'header'; key: EventSection; eventCount: number }
  | { type: 'event'; key: string; event: AdverseEvent };

/** Open events are ordered by descending grade and then by latest onset, the others by latest onset. */
export function buildEventListItems(events: AdverseEvent[], showsStruck: boolean): EventListItem[] {
  const latestFirst = [...events]
    .reverse()
    .sort((left, right) => countDaysBetween(left.toxicity.onsetDate, right.toxicity.onsetDate));
  const openEvents = latestFirst
    .filter(({ toxicity }) => isOpenToxicity(toxicity))
    .sort((left, right) => (right.latestGrade ?? 0) - (left.latestGrade ?? 0));
  const endedEvents = latestFirst.filter(({ toxicity }) => isActive(toxicity) && !isOpenToxicity(toxicity));
  const fatalEvents = endedEvents.filter(({ toxicity }) => toxicity.outcome === 'fatal');
  const resolvedEvents = endedEvents.filter(({ toxicity }) => toxicity.outcome !== 'fatal');
  const struckEvents = latestFirst.filter(({ toxicity }) => !isActive(toxicity));

  // The Open header holds the Add button, so it stays when its section is empty.
  const items = [buildHeader('Open', openEvents), ...buildRows(openEvents)];
  if (fatalEvents.length > 0) items.push(buildHeader('Fatal', fatalEvents), ...buildRows(fatalEvents));
  if (resolvedEvents.length > 0)
    items.push(buildHeader('Resolved', resolvedEvents), ...buildRows(resolvedEvents));
  if (struckEvents.length > 0) items.push(buildHeader('Struck', struckEvents));
  if (showsStruck) items.push(...buildRows(struckEvents));
  return items;
}

function buildHeader(section: EventSection, events: AdverseEvent[]): EventListItem {
  return { type: 'header', key: section, eventCount: events.length };
}

function buildRows(events: AdverseEvent[]): EventListItem[] {
  return events.map((event) => ({ type: 'event', key: event.toxicity.id, event }));
}
