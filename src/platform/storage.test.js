import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {openStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

const SQLITE_VARIABLE_LIMIT = 999;
const keys = Array.from({length: 1200}, (_, index) => `lead-${index}`);
const entries = Object.fromEntries(keys.map(key => [key, `value of ${key}`]));

function createDatabase(values) {
  function checkLimit(queriedKeys) {
    if (queriedKeys.length > SQLITE_VARIABLE_LIMIT) {
      throw new Error('too many SQL variables');
    }
    return queriedKeys.filter(key => key in values);
  }
  const database = {
    getAllKeys: async () => Object.keys(values),
    getMany: async queried =>
      Object.fromEntries(checkLimit(queried).map(key => [key, values[key]])),
    removeMany: async queried => checkLimit(queried).forEach(key => delete values[key]),
    setMany: jest.fn(),
  };
  createAsyncStorage.mockReturnValue(database);
  return database;
}

test('reads more keys than one SQLite statement binds', async () => {
  createDatabase({...entries});
  expect(await openStorage('member').getMany(keys)).toEqual(entries);
});

test('reads an absent key as null', async () => {
  createDatabase({});
  expect(await openStorage('member').getMany(['absent'])).toEqual({absent: null});
});

test('removes more keys than one SQLite statement binds', async () => {
  createDatabase({...entries});
  const storage = openStorage('member');
  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('writes all entries in one transaction', async () => {
  const database = createDatabase({});
  await openStorage('member').setMany(entries);
  expect(database.setMany.mock.calls).toEqual([[entries]]);
});
