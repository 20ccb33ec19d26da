import {useMemo, useState} from 'react';
import {parseServerOrigin} from '../api/serverAddress';
import {ServerChoiceContext, usePlatform, usePreferences} from '../contexts';

/** Holds the chosen server for all signed-out screens. Only a sign-in stores the choice. */
export default function ServerChoiceProvider({children}) {
  const {apiUrl} = usePlatform();
  const {servers, branding} = usePreferences().preferences;
  const [origin, chooseOrigin] = useState(servers.currentOrigin);

  const value = useMemo(
    () => ({
      origin,
      isBuiltIn: origin === parseServerOrigin(apiUrl),
      // A team's logo and color must not vouch for another server.
      branding: origin === servers.currentOrigin ? branding : null,
      chooseOrigin,
    }),
    [origin, apiUrl, servers, branding],
  );
  return <ServerChoiceContext value={value}>{children}</ServerChoiceContext>;
}
