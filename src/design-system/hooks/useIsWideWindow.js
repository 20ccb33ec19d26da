import {useWindowDimensions} from 'react-native';
import {WIDE_WINDOW_WIDTH} from '../tokens/layout';

/** Follows the window and not the device, since a tablet can rotate or split its screen. */
export function useIsWideWindow() {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
