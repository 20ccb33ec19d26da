import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createFakePlatform} from '../../../dev/testing/createFakePlatform';
import {PlatformContext} from '../../contexts';
import {OverlayProvider} from '..';

/** Renders `element` with the providers that design-system components need. */
export function renderComponent(element, platform = createFakePlatform()) {
  function Providers({children}) {
    return (
      <GestureHandlerRootView>
        <PlatformContext value={platform}>
          <OverlayProvider>{children}</OverlayProvider>
        </PlatformContext>
      </GestureHandlerRootView>
    );
  }
  render(element, {wrapper: Providers});
  return {platform};
}
