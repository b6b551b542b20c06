import validBackup from '../../../../test/fixtures/version1/backup.json';
import { MAX_BACKUP_BYTES, parseBackup } from './parseBackup';

const VALID_JSON = JSON.stringify(validBackup, null, 2);

/** Returns the JSON of the valid backup with `value` at the dot-separated `path`. */
function replaceField(path, value) {
  const backup = JSON.parse(VALID_JSON);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  return JSON.stringify(backup);
}

it.each([
  ['unchanged', VALID_JSON],
  ['with a byte order mark', `\uFEFF${VALID_JSON}`],
  ['with CRLF line endings', VALID_JSON.replace(/\n/g, '\r\n')],
])('accepts a backup %s', (_name, text) => {
  expect(parseBackup(text)).toEqual({ backup: validBackup });
});

it.each([
  ['entitlement', { pro: true }],
  ['settings.exportDirectory', { name: 'Other', accessToken: 'token' }],
])('drops the unknown field %s', (path, value) => {
  expect(parseBackup(replaceField(path, value))).toEqual({
    backup: validBackup,
  });
});

it.each([
  ['whitespace', 'empty', ' \n'],
  ['plain text', 'foreign', 'Dinners for 11 – 17 January'],
  ['JSON null', 'foreign', 'null'],
  ['JSON of another app', 'foreign', '{"version":9,"nights":[]}'],
  ['a truncated backup', 'invalid_json', VALID_JSON.slice(0, 500)],
  [
    'a higher version',
    'newer',
    '{"format":"second-supper-backup","version":2}',
  ],
])('reports %s as %s', (_name, errorCode, text) => {
  expect(parseBackup(text)).toEqual({ errorCode });
});

it('rejects text above the size limit', () => {
  expect(parseBackup(VALID_JSON.padEnd(MAX_BACKUP_BYTES + 1))).toEqual({
    errorCode: 'oversized',
  });
});

it.each([
  ['version', '1'],
  ['createdAt', 'yesterday'],
  ['nights', undefined],
  ['nights.0', null],
  ['nights.0.date', '2027-02-30'],
  ['nights.0.date', '0000-01-01'],
  ['nights.0.date', validBackup.nights[1].date],
  ['nights.0.status', 'brunch'],
  ['nights.0.status', 'leftovers'],
  ['nights.0.mealName', null],
  ['nights.0.mealName', ' '],
  ['nights.0.mealName', 'a'.repeat(81)],
  ['nights.0.backupName', null],
  ['nights.0.notes', 'a'.repeat(201)],
  ['nights.0.ideaId', 'missing'],
  ['favourites.0.id', validBackup.favourites[1].id],
  ['favourites.0.ideaId', 'missing'],
  ['templates.0.nights', 'none'],
  ['templates.0.nights.0.weekday', 7],
  ['templates.0.nights.0.weekday', 2],
  ['templates.0.nights.0.ideaId', 'missing'],
  ['customStyles.0.seasonings', []],
  ['customStyles.0.method', 'grill'],
  ['ideas.0.presentation', 'constructor'],
  ['ideas.0.steps', [{}]],
  ['ideas.0.steps', Array(6).fill('Stir.')],
  ['ideas.0.emphasizedPhrases', ['']],
  ['ideas.0.items.0.pieces', 21],
  ['ideas.0.items.0.category', 'mineral'],
  ['ideas.0.basics.0.amount', -1],
  ['ideas.0.omittedItems.0.reason', 'unknown'],
  ['ideas.0.servingCount', 0],
  ['settings.weekStart', 'tue'],
  ['settings.lastFilters.maxMinutes', 20],
  ['settings.recentItems.0.label', ''],
])('rejects %s set to %j', (path, value) => {
  expect(parseBackup(replaceField(path, value))).toEqual({
    errorCode: 'invalid_record',
  });
});
