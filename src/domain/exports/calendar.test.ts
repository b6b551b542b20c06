import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { buildWeek } from '../../../test/builders/weeks';
import { setTimeZone, TIME_ZONES } from '../../../test/timeZone';
import { formatCalendar } from './calendar';

const EXPORTED_AT = new Date('2027-01-12T17:30:00Z');
const ACCENTED_NOTES = `${'é'.repeat(100)}\n${'ü'.repeat(99)}`;

function exportPlans(plans, exportedAt = EXPORTED_AT) {
  return formatCalendar(buildWeek(plans), exportedAt);
}

function parseEvents(text) {
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  it.each([
    ['2024-01-16', '20240116', '20240117'],
    ['2025-10-25', '20251025', '20251026'],
    ['2023-11-05', '20231105', '20231106'],
    ['2027-03-28', '20270328', '20270329'],
    ['2026-12-31', '20261231', '20270101'],
  ])('makes %s one all-day event', (date, expectedStart, expectedEnd) => {
    setTimeZone(timeZone);

    const text = formatCalendar(
      buildWeek([{ mealName: 'Soup' }], date),
      EXPORTED_AT,
    );

    expect(text).toContain(
      `DTSTART;VALUE=DATE:${expectedStart}\r\nDTEND;VALUE=DATE:${expectedEnd}\r\n`,
    );
  });
});

it.each([/^VERSION:2\.0$/m, /^PRODID:.+$/m, /^DTSTAMP:20270112T173000Z$/m])(
  'has the required property %s',
  pattern => {
    expect(exportPlans([{ mealName: 'Soup' }])).toMatch(pattern);
  },
);

it('has an event for every night that is not empty', () => {
  const text = exportPlans([
    { mealName: 'Soup' },
    { status: 'leftovers' },
    { status: 'empty' },
    { status: 'eating_out' },
    { status: 'no_plan' },
  ]);

  expect(parseEvents(text).map(event => event.summary)).toEqual([
    'Soup',
    'Leftovers',
    'Eating out',
    'No plan',
  ]);
});

it('gives two nights with the same meal different UIDs', () => {
  const [firstEvent, secondEvent] = parseEvents(
    exportPlans([{ mealName: 'Soup' }, { mealName: 'Soup' }]),
  );

  expect(firstEvent.uid).not.toBe(secondEvent.uid);
});

it('exports a renamed meal as a later revision of the same event', () => {
  const [originalEvent] = parseEvents(exportPlans([{ mealName: 'Soup' }]));

  const [renamedEvent] = parseEvents(
    exportPlans([{ mealName: 'Stew' }], new Date('2027-01-12T17:31:00Z')),
  );

  expect(renamedEvent.uid).toBe(originalEvent.uid);
  expect(renamedEvent.sequence).toBeGreaterThan(originalEvent.sequence);
});

it('round-trips separators, accents and newlines through a parser', () => {
  const [event] = parseEvents(
    exportPlans([
      {
        mealName: 'Rice, beans; salsa',
        backupName: 'Toast \\ jam',
        notes: ACCENTED_NOTES,
      },
    ]),
  );

  expect(event.summary).toBe('Rice, beans; salsa');
  expect(event.description).toBe(`Backup: Toast \\ jam\n${ACCENTED_NOTES}`);
});

it('keeps calendar syntax in notes as text', () => {
  const events = parseEvents(
    exportPlans([{ mealName: 'Soup', notes: 'a\r\nEND:VEVENT\rBEGIN:VEVENT' }]),
  );

  expect(events.map(event => event.description)).toEqual([
    'a\nEND:VEVENT\nBEGIN:VEVENT',
  ]);
});

it('ends every line with CRLF', () => {
  const text = exportPlans([{ mealName: 'Soup', notes: ACCENTED_NOTES }]);

  expect(text).toMatch(/^([^\r\n]+\r\n)+$/);
});

it('has no line above 75 octets', () => {
  const notesArbitrary = fc.string({
    unit: 'grapheme',
    minLength: 100,
    maxLength: 200,
  });
  fc.assert(
    fc.property(notesArbitrary, notes => {
      const lines = exportPlans([{ mealName: 'Soup', notes }]).split('\r\n');

      expect(lines.filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
    { examples: [[ACCENTED_NOTES]] },
  );
});
