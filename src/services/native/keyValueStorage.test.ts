import { setImmediate } from 'node:timers/promises';
import { createFakeKeyValueStorage } from '../../../test/fakes/keyValueStorage';
import { createKeyValueStorage } from './keyValueStorage';

let asyncStorage;

function delayNextWrite() {
  asyncStorage.setItem.mockImplementationOnce(async (key, value) => {
    await setImmediate();
    asyncStorage.values.set(key, value);
  });
}

beforeEach(() => {
  asyncStorage = createFakeKeyValueStorage();
  asyncStorage.values.set('settings', 'stored');
});

it('reads a value that AsyncStorage already holds', async () => {
  const storage = createKeyValueStorage(asyncStorage, null);

  expect(await storage.getItem('settings')).toBe('stored');
});

it('vacuums after the key is removed', async () => {
  const keyCountsAtVacuum = [];
  const storage = createKeyValueStorage(asyncStorage, {
    vacuumStorage: async () => keyCountsAtVacuum.push(asyncStorage.values.size),
  });

  await storage.removeItem('settings');

  expect(keyCountsAtVacuum).toEqual([0]);
});

it('rejects removeItem if the vacuum fails', async () => {
  const storage = createKeyValueStorage(asyncStorage, {
    vacuumStorage: () => Promise.reject(new Error('SQLITE_BUSY')),
  });

  await expect(storage.removeItem('settings')).rejects.toThrow('SQLITE_BUSY');
});

it('does not let a pending write restore a removed key', async () => {
  const storage = createKeyValueStorage(asyncStorage, null);
  delayNextWrite();

  await Promise.all([
    storage.setItem('settings', 'first'),
    storage.removeItem('settings'),
  ]);

  expect(await storage.getItem('settings')).toBeNull();
});

it('keeps the second of two writes when the first is slower', async () => {
  const storage = createKeyValueStorage(asyncStorage, null);
  delayNextWrite();

  await Promise.all([
    storage.setItem('settings', 'first'),
    storage.setItem('settings', 'second'),
  ]);

  expect(await storage.getItem('settings')).toBe('second');
});
