import {createSlice} from '@reduxjs/toolkit';

/**
 * Holds the unsent work in the order in which it was saved. An item has an `id`, a `leadId`, a
 * `sequenceNumber`, a retry state, and either an `operation` or an `upload`.
 */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {items: [], uploadProgress: null},
  reducers: {
    itemsStored(state, {payload: items}) {
      const itemsById = new Map([...state.items, ...items].map(item => [item.id, item]));
      state.items = [...itemsById.values()].sort(
        (first, second) => first.sequenceNumber - second.sequenceNumber,
      );
    },
    itemsRemoved(state, {payload: ids}) {
      const removedIds = new Set(ids);
      state.items = state.items.filter(item => !removedIds.has(item.id));
    },
    /** Makes each delayed item due for one attempt, which `recordFailedAttempt` does not count. */
    backoffSkipped(state) {
      for (const item of state.items.filter(({nextAt}) => nextAt > 0)) {
        item.isBackoffSkipped = true;
      }
    },
    /** The payload is `{id, fraction}` for the running upload, or null. */
    uploadProgressed(state, {payload}) {
      state.uploadProgress = payload;
    },
  },
});

export const {itemsStored, itemsRemoved, backoffSkipped, uploadProgressed} = outboxSlice.actions;
export default outboxSlice.reducer;
