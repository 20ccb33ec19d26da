import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideWindow} from './useIsWideWindow';

/** Returns the bottom safe-area inset, or 0 where a tab bar covers it. */
export function useBottomInset() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasRail = useIsWideWindow();
  const {bottom} = useSafeAreaInsets();
  return isInTab && !hasRail ? 0 : bottom;
}
