import {createContext, useContext} from 'react';

export const PreferencesContext = createContext(null);

/** Returns `{preferences, savePreference}` for the settings that belong to the device. */
export function usePreferences() {
  return useContext(PreferencesContext);
}
