import {useIsFocused} from '@react-navigation/native';
import {act} from '@testing-library/react-native';
import {createRef} from 'react';
import {renderScreen} from '../app/testing/renderScreen';
import {usePlatform} from '../contexts';
import {useCamera} from './useCamera';

test('takes a photo after another screen has used a camera', async () => {
  const firstCameraRef = createRef();
  let topNavigation;
  function CameraScreen({navigation, route}) {
    const {CameraView} = usePlatform();
    const {status, viewProps} = useCamera();
    topNavigation = useIsFocused() ? navigation : topNavigation;
    const cameraRef = route.params?.isSecond ? undefined : firstCameraRef;
    return status === 'available' && <CameraView ref={cameraRef} {...viewProps} />;
  }
  const {getCurrentRoute} = await renderScreen(CameraScreen);
  const {name} = getCurrentRoute();

  await act(async () => topNavigation.push(name, {isSecond: true}));
  await act(async () => topNavigation.goBack());

  await expect(firstCameraRef.current.takePhoto()).resolves.toHaveProperty('uri');
});
