import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {PlatformContext} from '../contexts';
import AppContent from './AppContent';
import AuthProvider from './AuthProvider';
import InvitationProvider from './InvitationProvider';
import PreferencesProvider from './PreferencesProvider';
import ServerChoiceProvider from './ServerChoiceProvider';

/** `platform` holds one adapter per device capability; see `src/platform/index.js`. */
export default function App({platform}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PlatformContext.Provider value={platform}>
          <PreferencesProvider>
            <ServerChoiceProvider>
              <InvitationProvider>
                <AuthProvider>
                  <AppContent />
                </AuthProvider>
              </InvitationProvider>
            </ServerChoiceProvider>
          </PreferencesProvider>
        </PlatformContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
