import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {createFakePlatform} from '../../../dev/testing/createFakePlatform';
import {AuthContext, PlatformContext} from '../../contexts';
import {OverlayProvider, ThemeProvider} from '../../design-system';
import {ROUTES} from '../../navigation/routes';
import {openSession} from '../../sync/openSession';
import {SessionContext} from '../../sync/SessionContext';
import {eventPulled} from '../../sync/state/leadsSlice';
import {onlineStateChanged} from '../../sync/state/sessionSlice';
import {storeTokens} from '../../sync/tokenStore';
import InvitationProvider from '../InvitationProvider';
import PreferencesProvider from '../PreferencesProvider';
import ServerChoiceProvider from '../ServerChoiceProvider';
import {buildSnapshot, CURRENT_EVENT, CURRENT_MEMBER} from './factories';
import {mockHttp} from './mockHttp';

const Stack = createNativeStackNavigator();
const PREVIOUS_ROUTE = 'Previous';
const TESTED_ROUTE = 'Tested';
const EmptyScreen = () => null;

/** Opens a real session with the given data. Sync does not start, so changes stay in the outbox. */
async function openTestSession({platform, snapshot, leads, isOnline}) {
  const memberId = CURRENT_MEMBER.id;
  await storeTokens(platform.keychain, memberId, {accessToken: 'access', refreshToken: 'refresh'});
  const session = await openSession({platform, memberId, onSessionEnd: jest.fn()});
  await session.saveTeamChange({data: snapshot});
  await session.changeEvent(CURRENT_EVENT.id);
  await session.storeLeads(leads);
  session.store.dispatch(eventPulled(CURRENT_EVENT.id));
  session.store.dispatch(onlineStateChanged(isOnline));
  return session;
}

/**
 * Renders `Component` as the top screen of a stack, inside the app's providers. `auth` overrides
 * what `useAuth` returns. After going back, the current route is named `Previous`.
 */
export async function renderScreen(
  Component,
  {
    params,
    snapshot = buildSnapshot(),
    leads = [],
    isOnline = true,
    platform = createFakePlatform(),
    http = mockHttp(),
    auth,
  } = {},
) {
  const session = await openTestSession({platform, snapshot, leads, isOnline});
  const navigationRef = createNavigationContainerRef();
  const initialState = {routes: [{name: PREVIOUS_ROUTE}, {name: TESTED_ROUTE, params}]};

  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext.Provider value={platform}>
          <PreferencesProvider>
            <AuthContext.Provider value={{status: 'signedIn', session, endReason: null, ...auth}}>
              <SessionContext.Provider value={session}>
                <StoreProvider store={session.store}>
                  <ThemeProvider appearance="light">
                    <NavigationContainer ref={navigationRef} initialState={initialState}>
                      <ServerChoiceProvider>
                        <InvitationProvider>
                          <OverlayProvider>
                            <Stack.Navigator screenOptions={{headerShown: false}}>
                              <Stack.Screen name={TESTED_ROUTE} component={Component} />
                              {[PREVIOUS_ROUTE, ...Object.values(ROUTES)].map(name => (
                                <Stack.Screen key={name} name={name} component={EmptyScreen} />
                              ))}
                            </Stack.Navigator>
                          </OverlayProvider>
                        </InvitationProvider>
                      </ServerChoiceProvider>
                    </NavigationContainer>
                  </ThemeProvider>
                </StoreProvider>
              </SessionContext.Provider>
            </AuthContext.Provider>
          </PreferencesProvider>
        </PlatformContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  // The providers render their children once the device preferences have loaded.
  await act(async () => {});

  return {
    session,
    platform,
    http,
    getState: session.store.getState,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
