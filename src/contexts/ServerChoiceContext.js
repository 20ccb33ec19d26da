import {createContext, useContext} from 'react';

export const ServerChoiceContext = createContext(null);

/**
 * Returns `{origin, isBuiltIn, branding, chooseOrigin}` for the server that the next sign-in goes
 * to. `branding` is that of the last team, or null if that team is on another server.
 */
export function useServerChoice() {
  return useContext(ServerChoiceContext);
}
