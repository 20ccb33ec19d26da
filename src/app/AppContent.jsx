import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useAuth, usePlatform, usePreferences, useServerChoice} from '../contexts';
import {OverlayProvider, ThemeProvider, useNavigationTheme} from '../design-system';
import {InvitationSheet} from '../features/invitation';
import RootNavigator from '../navigation/RootNavigator';
import {selectHasTeam, selectTeam} from '../sync';
import BrandingCache from './BrandingCache';
import ErrorBoundary from './ErrorBoundary';

const subscribeToNothing = () => () => {};

/** Returns the signed-in member's team, or null before there is a session with a snapshot. */
function useOptionalTeam() {
  const store = useAuth().session?.store;
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store && selectHasTeam(store.getState()) ? selectTeam(store.getState()) : null,
  );
}

function Navigation({hasTeam}) {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{enabled: false}}>
      <OverlayProvider>
        <RootNavigator hasTeam={hasTeam} />
        <InvitationSheet />
      </OverlayProvider>
    </NavigationContainer>
  );
}

export default function AppContent() {
  const {splash} = usePlatform();
  const {appearance} = usePreferences().preferences;
  const {branding} = useServerChoice();
  const team = useOptionalTeam();

  useEffect(() => {
    splash.hideSplash();
  }, [splash]);

  return (
    <ThemeProvider primaryColor={(team ?? branding)?.primaryColor} appearance={appearance}>
      <BrandingCache hasTeam={team !== null} />
      <ErrorBoundary>
        <Navigation hasTeam={team !== null} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
