import { millisecondsInMinute } from 'date-fns/constants';
import ICAL from 'ical.js';
import { shiftDate } from '../planning/localDate';
import { getNightTitle } from '../planning/nights';
import type { NightInContext } from '../planning/types';
import { listDetailLines } from './nightDetails';

// RFC 5545 allows 75 octets per line, and ical.js does not count a continuation line's leading space.
ICAL.foldLength = 74;

function createComponent(
  name: string,
  properties: Record<string, string | number | ICAL.Time>,
): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [propertyName, value] of Object.entries(properties)) {
    component.addPropertyWithValue(propertyName, value);
  }
  return component;
}

function createEvent(night: NightInContext, exportedAt: Date): ICAL.Component {
  const description = listDetailLines(night).join('\n');
  return createComponent('vevent', {
    // An event replaces an imported one that has the same UID and a lower SEQUENCE.
    uid: `app.secondsupper.dinner.${night.date}`,
    sequence: Math.floor(exportedAt.getTime() / millisecondsInMinute),
    dtstamp: ICAL.Time.fromJSDate(exportedAt, true),
    dtstart: ICAL.Time.fromDateString(night.date),
    dtend: ICAL.Time.fromDateString(shiftDate(night.date, 1)),
    summary: getNightTitle(night),
    transp: 'TRANSPARENT',
    ...(description !== '' && { description }),
  });
}

export function hasCalendarEvent(night: NightInContext): boolean {
  return night.status !== 'empty' || night.notes !== null;
}

/** Returns an iCalendar document of all-day events. At least one of `nights` must have an event. */
export function formatCalendar(
  nights: NightInContext[],
  exportedAt: Date,
): string {
  const calendar = createComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Second Supper//Dinner plan//EN',
  });
  for (const night of nights.filter(hasCalendarEvent)) {
    calendar.addSubcomponent(createEvent(night, exportedAt));
  }
  return `${calendar.toString()}\r\n`;
}
