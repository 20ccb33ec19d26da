import {createContext, useContext} from 'react';

export const SessionContext = createContext(null);

/** @returns {NonNullable<Awaited<ReturnType<typeof import('./openSession').openSession>>>} */
export function useSession() {
  return useContext(SessionContext);
}
