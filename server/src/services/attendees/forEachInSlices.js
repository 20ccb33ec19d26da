import {setImmediate} from 'node:timers/promises';

const SLICE_SIZE = 500;

/** Like `forEach`, but lets the process serve other requests between slices of a long list. */
export async function forEachInSlices(items, handleItem) {
  for (let index = 0; index < items.length; index += SLICE_SIZE) {
    items.slice(index, index + SLICE_SIZE).forEach(item => handleItem(item));
    await setImmediate();
  }
}
