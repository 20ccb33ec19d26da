import {createSerialQueue} from '../scheduling';
import {selectOutboxItems} from '../state/outboxSelectors';
import {itemsRemoved, itemsStored} from '../state/outboxSlice';

const ITEM_KEY_PREFIX = 'outbox:';

export function isOutboxKey(key) {
  return key.startsWith(ITEM_KEY_PREFIX);
}

function getItemKey(item) {
  return `${ITEM_KEY_PREFIX}${item.id}`;
}

function getUploads(items) {
  return items.filter(item => item.upload).map(item => item.upload);
}

/** Keeps unsent operations and uploads, one entry each, on disk first and then in the store. */
export function createOutbox({storage, store, mediaFiles}) {
  const enqueueTask = createSerialQueue();
  const getItems = () => selectOutboxItems(store.getState());

  async function writeItems(items) {
    if (items.length > 0) {
      await storage.writeEntries(Object.fromEntries(items.map(item => [getItemKey(item), item])));
      store.dispatch(itemsStored(items));
    }
  }

  return {
    getItems,

    async loadItems() {
      store.dispatch(itemsStored(Object.values(await storage.readEntries(isOutboxKey))));
      await mediaFiles.deleteQueuedFilesExcept(getUploads(getItems()));
    },

    /** Appends all of `items` or none. A counter orders them, because clocks can jump. */
    addItems: items =>
      enqueueTask(() => {
        const firstNumber = (getItems().at(-1)?.sequenceNumber ?? 0) + 1;
        return writeItems(
          items.map((item, index) => ({...item, sequenceNumber: firstNumber + index})),
        );
      }),

    /** Replaces each item with `updateItem(item)`, and writes those that changed. */
    updateItems: updateItem =>
      enqueueTask(() => {
        const items = getItems();
        return writeItems(items.map(updateItem).filter((item, index) => item !== items[index]));
      }),

    /** Removes the items that satisfy `matchesItem`, and the queued files of uploads among them. */
    removeItems: matchesItem =>
      enqueueTask(async () => {
        const items = getItems().filter(matchesItem);
        if (items.length === 0) {
          return;
        }
        await storage.removeEntries(items.map(getItemKey));
        store.dispatch(itemsRemoved(items.map(item => item.id)));
        await Promise.all(getUploads(items).map(mediaFiles.deleteQueuedFile));
      }),
  };
}
