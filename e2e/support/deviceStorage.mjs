/**
 * Returns every key-value entry and file of a device as `{store, key, value}`, without the
 * keychain. A file's `value` is empty.
 */
export function readDeviceStorage({page}) {
  return page.evaluate(async () => {
    const waitForResult = request =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });

    const entries = [];
    const databaseNames = (await indexedDB.databases()).map(({name}) => name);
    for (const store of databaseNames.filter(name => name !== 'keychain')) {
      const database = await waitForResult(indexedDB.open(store));
      for (const name of database.objectStoreNames) {
        const objectStore = database.transaction(name).objectStore(name);
        const requests = [objectStore.getAllKeys(), objectStore.getAll()];
        const [keys, values] = await Promise.all(requests.map(waitForResult));
        const texts = values.map(value => (value instanceof Blob ? '' : value));
        entries.push(...keys.map((key, index) => ({store, key, value: texts[index]})));
      }
      database.close();
    }
    return entries;
  });
}
