import ICAL from 'ical.js';

import { serializeCalendar } from '@/domain/calendar/icalendar';
import { type CalendarItem, listMilestoneItems } from '@/domain/calendar/items';

import { addPlan, buildData, buildHistory } from '../../support/readingHistory';
import { TODAY } from '../../support/records';

const NOW = '2027-01-11T09:00:00.000Z';
const items = listMilestoneItems(buildData(addPlan(buildHistory([]), 0, 1)), TODAY);

test('a milestone is an all-day event', () => {
  expect(serializeCalendar(items, () => 'Read', NOW)).toContain(
    'DTSTART;VALUE=DATE:20270111\r\nDTEND;VALUE=DATE:20270112\r\n',
  );
});

test('a club event keeps its instant', () => {
  const clubDate = {
    id: '1',
    clubId: '2',
    clubName: 'Club',
    title: 'Talk',
    kind: 'event',
    startsAt: '2027-01-15T19:00:00+01:00',
  };
  const item = { kind: 'club', date: '2027-01-15', clubDate } as CalendarItem;

  expect(serializeCalendar([item], () => 'Talk', NOW)).toContain('DTSTART:20270115T180000Z\r\n');
});

test('a title with separators and line breaks stays text', () => {
  const text = serializeCalendar(items, () => 'One; two, \\ three\r\nEND:VEVENT', NOW);

  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual(
    Array(2).fill('One; two, \\ three\nEND:VEVENT'),
  );
});
