import {useDeferredValue} from 'react';

/** Mounts `children` in a second render, so that their screen opens without waiting for them. */
export default function DeferredMount({children}) {
  return useDeferredValue(true, false) && children;
}
