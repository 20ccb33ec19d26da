import {useCallback, useEffect, useMemo, useState} from 'react';
import {PreferencesContext, usePlatform} from '../contexts';
import {i18n} from '../i18n';
import {createInitialServers} from '../sync/servers';
import {throwStorageError} from '../sync/storage/StorageError';
import CrashScreen from './CrashScreen';

const STORAGE_NAME = 'device-v1';
const DEFAULT_PREFERENCES = {
  /** `system`, `en` or `de` */
  language: 'system',
  /** `system`, `light` or `dark` */
  appearance: 'system',
  /** `{teamName, primaryColor, logoPath, startImagePath}` of the last team, for the start screen */
  branding: null,
  /** The signed-in member. Unlike the keychain, this storage does not survive a reinstall. */
  memberId: null,
  /** The `Servers` of `src/sync/servers.js` */
  servers: null,
};

async function loadPreferences(storage) {
  const entries = Object.entries(await storage.getMany(Object.keys(DEFAULT_PREFERENCES)));
  const storedEntries = entries
    .filter(([, json]) => json)
    .map(([name, json]) => [name, JSON.parse(json)]);
  return {...DEFAULT_PREFERENCES, ...Object.fromEntries(storedEntries)};
}

/** Records whose data this device holds, since a later build may have another built-in server. */
async function storeInitialServers(storage, platform) {
  const servers = createInitialServers(platform);
  // A full device still starts, and the next start repeats the write.
  await storage.setMany({servers: JSON.stringify(servers)}).catch(() => {});
  return servers;
}

export default function PreferencesProvider({children}) {
  const platform = usePlatform();
  const {openStorage, locale, splash} = platform;
  const storage = useMemo(() => openStorage(STORAGE_NAME), [openStorage]);
  const [preferences, setPreferences] = useState(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const applyLanguage = useCallback(
    language => i18n.changeLanguage(language === 'system' ? locale.getLanguage() : language),
    [locale],
  );

  const restorePreferences = useCallback(async () => {
    try {
      const loadedPreferences = await loadPreferences(storage);
      loadedPreferences.servers ??= await storeInitialServers(storage, platform);
      await applyLanguage(loadedPreferences.language);
      setPreferences(loadedPreferences);
    } catch {
      // The defaults are no substitute: without `memberId` the app would start signed out.
      await applyLanguage(DEFAULT_PREFERENCES.language);
      setHasLoadFailed(true);
      splash.hideSplash();
    }
  }, [storage, platform, applyLanguage, splash]);

  useEffect(() => {
    restorePreferences();
  }, [restorePreferences]);

  const savePreference = useCallback(
    async (name, value) => {
      await storage.setMany({[name]: JSON.stringify(value)}).catch(throwStorageError);
      if (name === 'language') {
        await applyLanguage(value);
      }
      setPreferences(current => ({...current, [name]: value}));
    },
    [storage, applyLanguage],
  );

  const value = useMemo(() => ({preferences, savePreference}), [preferences, savePreference]);
  if (preferences === null) {
    return hasLoadFailed && <CrashScreen onRestart={restorePreferences} />;
  }
  return <PreferencesContext.Provider value={value}>{children}</PreferencesContext.Provider>;
}
