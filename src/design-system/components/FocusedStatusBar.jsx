import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {StatusBar} from 'react-native';

/** Sets the status bar only while its screen has focus, because inactive tabs stay mounted. */
export default function FocusedStatusBar({isLight}) {
  // useIsFocused throws outside a navigator, where the start-up screens render.
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const removers = ['focus', 'blur'].map(type => navigation?.addListener(type, listener));
      return () => removers.forEach(remove => remove?.());
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  return isFocused ? <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} /> : null;
}
