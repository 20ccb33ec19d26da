import {createContext, useContext} from 'react';

export const AuthContext = createContext(null);

/** Returns the `AuthState` with the functions of `createAuthController`. */
export function useAuth() {
  return useContext(AuthContext);
}
