import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// SQLite on older Android versions binds at most 999 variables per statement.
const MAX_KEYS_PER_QUERY = 500;

function splitIntoBatches(keys) {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

/** Opens the key-value database `name`, which also becomes a directory name. */
export function openStorage(name) {
  const database = createAsyncStorage(name);

  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const values = Object.fromEntries(keys.map(key => [key, null]));
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await database.getMany(batch));
      }
      return values;
    },

    // One call is one transaction, so the entries are not split into batches.
    setMany: entries => database.setMany(entries),

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },

    clear: () => database.clear(),
  };
}
