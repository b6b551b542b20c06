import { Buffer } from 'node:buffer';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { buildCustomStyle, buildIdea } from '../../../test/builders/ideas';
import { buildItem } from '../../../test/builders/items';
import {
  buildFavourite,
  buildNight,
  buildTemplate,
} from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import { deleteAllData } from '../../../test/settingsActions';
import { fillField, openTab, pressButton } from '../../../test/userActions';

/** Occurs in every stored record. */
const MARKER = 'Zarzuela';
const MARKED_DIRECTORY = { name: MARKER, accessToken: 'bookmark' };
const MARKED_ITEM = { ...buildItem('carrot'), label: MARKER };
const MARKED_IDEA = buildIdea({ title: MARKER });

let services;

function hasMarkerInDatabaseFile() {
  return Buffer.from(services.connection.exportFile()).includes(MARKER);
}

beforeEach(async () => {
  services = await renderApp({
    billing: 'pro',
    ideas: [MARKED_IDEA],
    nights: [buildNight({ mealName: MARKER, ideaId: MARKED_IDEA.id })],
    favourites: [buildFavourite(MARKER)],
    templates: [buildTemplate(MARKER)],
    customStyles: [buildCustomStyle(MARKER)],
    items: [MARKED_ITEM],
    settings: { exportDirectory: MARKED_DIRECTORY, recentItems: [MARKED_ITEM] },
  });
});

it('leaves nothing readable in the database file', async () => {
  await deleteAllData();

  expect(hasMarkerInDatabaseFile()).toBe(false);
});

it('leaves nothing readable in key-value storage', async () => {
  await deleteAllData();

  expect([...services.keyValueStorage.values.values()].join()).not.toContain(
    MARKER,
  );
});

it('leaves nothing in the query cache', async () => {
  await openTab('Settings');
  await pressButton('Templates');
  await pressButton('Back');

  await deleteAllData();

  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  expect(JSON.stringify(client.getQueriesData({}))).not.toContain(MARKER);
});

it('leaves nothing on any screen', async () => {
  await openTab('Favourites');
  await fillField('Search favourites', MARKER);

  await deleteAllData();

  const options = { includeHiddenElements: true, exact: false };
  expect(screen.getByText('Nothing planned tonight')).toBeOnTheScreen();
  expect(screen.queryAllByText(MARKER, options)).toHaveLength(0);
  expect(screen.queryAllByDisplayValue(MARKER, options)).toHaveLength(0);
});

it('removes a pending Undo', async () => {
  await pressButton('Edit tonight');
  await pressButton('Clear night');
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  await deleteAllData();

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

it('deletes cached photos', async () => {
  await services.photos.cachePhoto('file:///tmp/fridge.jpg');
  expect(await services.photos.listCachedPhotos()).toHaveLength(1);

  await deleteAllData();

  expect(await services.photos.listCachedPhotos()).toEqual([]);
});

it('deletes temporary exports', async () => {
  await services.files.writeTemporaryFile('dinners.txt', MARKER);

  await deleteAllData();

  expect(services.files.temporaryFiles.size).toBe(0);
});

it('empties the widget snapshot', async () => {
  await deleteAllData();

  expect(services.writeWidgetSnapshot).toHaveBeenLastCalledWith({
    version: 1,
    entries: {},
  });
});

it('releases exportDirectory', async () => {
  await deleteAllData();

  expect(services.files.releaseDirectory).toHaveBeenCalledWith(
    MARKED_DIRECTORY,
  );
});

it('keeps a subscriber on Pro', async () => {
  await deleteAllData();
  await openTab('Settings');

  expect(screen.getByText('Second Supper Pro')).toBeOnTheScreen();
});

it.each(['Cancel', 'Back up first'])(
  'deletes nothing after "%s"',
  async buttonName => {
    await openTab('Settings');
    await pressButton('Delete all data');

    await pressButton(buttonName);

    expect(hasMarkerInDatabaseFile()).toBe(true);
  },
);

it('changes nothing if the transaction fails', async () => {
  services.connection.failingSql = /DELETE FROM ideas/;

  await deleteAllData();

  expect(screen.getByText('We couldn’t delete your data')).toBeOnTheScreen();
  expect(
    await services.connection.executeSql('SELECT id FROM nights'),
  ).toHaveLength(1);
  expect(services.keyValueStorage.values.get('settings')).toContain(MARKER);
});

it.each([
  ['photos', () => services.photos.listCachedPhotos],
  ['temporary files', () => services.files.deleteTemporaryFiles],
  ['stored keys', () => services.keyValueStorage.removeItem],
  ['widget entries', () => services.writeWidgetSnapshot],
])(
  'reports remaining data if the %s cannot be erased',
  async (_name, getMock) => {
    getMock().mockRejectedValue(new Error('EIO'));

    await deleteAllData();

    expect(
      screen.getByText('Some of your data is still on this phone'),
    ).toBeOnTheScreen();
    expect(hasMarkerInDatabaseFile()).toBe(false);
  },
);
