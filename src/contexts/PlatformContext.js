import {createContext, useContext} from 'react';

/** Holds the device adapters that the entry point passes to `<App>`. */
export const PlatformContext = createContext(null);

export function usePlatform() {
  return useContext(PlatformContext);
}
