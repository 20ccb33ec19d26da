import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {useAuth} from '../contexts';
import {
  removedMemberScreens,
  signedOutScreens,
  startScreens,
  teamLoadingScreens,
} from '../features/auth/screens';
import {eventScreens} from '../features/events/screens';
import {selectCurrentEvent} from '../sync';
import {featureScreens} from './featureScreens';
import MainTabs from './MainTabs';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false};

function renderScreens(screens) {
  return screens.map(screen => <Stack.Screen key={screen.name} {...screen} />);
}

function MemberNavigator() {
  const hasEvent = useSelector(state => selectCurrentEvent(state) !== null);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {hasEvent && <Stack.Screen name={ROUTES.TABS} component={MainTabs} />}
      {hasEvent && renderScreens(featureScreens)}
      {/* A new key closes the event screens once the first event has been chosen. */}
      <Stack.Group navigationKey={String(hasEvent)}>{renderScreens(eventScreens)}</Stack.Group>
    </Stack.Navigator>
  );
}

export default function RootNavigator({hasTeam}) {
  const {status} = useAuth();
  if (hasTeam) {
    return <MemberNavigator />;
  }
  const screensByStatus = {
    signedIn: teamLoadingScreens,
    removed: removedMemberScreens,
    signedOut: signedOutScreens,
  };
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {renderScreens(screensByStatus[status] ?? startScreens)}
    </Stack.Navigator>
  );
}
