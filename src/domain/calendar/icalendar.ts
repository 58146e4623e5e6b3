import ICAL from 'ical.js';

import { addDays } from '../dates';
import type { Instant } from '../records';
import { type CalendarItem, getItemKey } from './items';

type Property = [name: string, parameters: object, type: string, value: string];

/** The library escapes line feeds but not carriage returns. */
function createText(name: string, text: string): Property {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function createInstant(name: string, instant: Instant): Property {
  return [name, {}, 'date-time', `${new Date(instant).toISOString().slice(0, 19)}Z`];
}

function listTimeProperties(item: CalendarItem): Property[] {
  if (item.kind === 'club' && item.clubDate.kind === 'event') {
    return [createInstant('dtstart', item.clubDate.startsAt)];
  }
  return [
    ['dtstart', {}, 'date', item.date],
    ['dtend', {}, 'date', addDays(item.date, 1)],
    createText('transp', 'TRANSPARENT'),
  ];
}

/** An item keeps its UID across exports, so importing a newer file updates it. */
export function serializeCalendar(
  items: readonly CalendarItem[],
  getSummary: (item: CalendarItem) => string,
  now: Instant,
): string {
  const events = items.map((item) => [
    'vevent',
    [
      createText('uid', `${getItemKey(item)}@pacemark`),
      createInstant('dtstamp', now),
      ...listTimeProperties(item),
      createText('summary', getSummary(item)),
    ],
    [],
  ]);
  const header = [createText('version', '2.0'), createText('prodid', '-//Pacemark//Schedule//EN')];
  return ICAL.stringify(['vcalendar', header, events]);
}
