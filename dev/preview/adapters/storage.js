import * as idb from 'idb-keyval';

// From this count on, one range query is faster than one request per key.
const MIN_RANGE_QUERY_KEY_COUNT = 50;

const secretStore = idb.createStore('keychain', 'secrets');

export const keychain = {
  getSecret: async name => (await idb.get(name, secretStore)) ?? null,
  setSecret: (name, value) => idb.set(name, value, secretStore),
  deleteSecret: name => idb.del(name, secretStore),
};

export function openStorage(name) {
  const store = idb.createStore(`storage:${name}`, 'entries');
  return {
    getAllKeys: () => idb.keys(store),
    async getMany(keys) {
      const readValues = keys.length < MIN_RANGE_QUERY_KEY_COUNT ? idb.getMany : getManyByRange;
      const values = await readValues(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: valuesByKey => idb.setMany(Object.entries(valuesByKey), store),
    removeMany: keys => idb.delMany(keys, store),
    clear: () => idb.clear(store),
  };
}

function getManyByRange(keys, store) {
  const sortedKeys = keys.toSorted();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  return store('readonly', async objectStore => {
    const [storedKeys, storedValues] = await Promise.all([
      idb.promisifyRequest(objectStore.getAllKeys(range)),
      idb.promisifyRequest(objectStore.getAll(range)),
    ]);
    const valuesByKey = new Map(storedKeys.map((key, index) => [key, storedValues[index]]));
    return keys.map(key => valuesByKey.get(key));
  });
}
