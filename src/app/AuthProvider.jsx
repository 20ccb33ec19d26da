import {useEffect, useMemo, useState} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {AuthContext, usePlatform, usePreferences} from '../contexts';
import {SessionContext} from '../sync/SessionContext';
import {createAuthController, LOADING_STATE} from '../sync/createAuthController';

/** Provides the sign-in state, and a signed-in member's session and store. */
export default function AuthProvider({children}) {
  const platform = usePlatform();
  const {preferences, savePreference} = usePreferences();
  const [state, setState] = useState(LOADING_STATE);
  const [initialMemberId] = useState(preferences.memberId);
  const [controller] = useState(() =>
    createAuthController({
      platform,
      servers: preferences.servers,
      savePreference,
      onChange: setState,
    }),
  );

  useEffect(() => {
    controller.restoreSession(initialMemberId);
    return () => {
      controller.closeSession();
    };
  }, [controller, initialMemberId]);

  const auth = useMemo(() => ({...controller, ...state}), [controller, state]);
  const {session} = state;
  return (
    <AuthContext.Provider value={auth}>
      {session ? (
        <SessionContext.Provider value={session}>
          <StoreProvider store={session.store}>{children}</StoreProvider>
        </SessionContext.Provider>
      ) : (
        children
      )}
    </AuthContext.Provider>
  );
}
