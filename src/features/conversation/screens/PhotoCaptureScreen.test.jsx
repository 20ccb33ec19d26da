import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {pressControl} from '../../../app/testing/userActions';
import {renderLeadScreen} from '../testing/renderLeadScreen';
import PhotoCaptureScreen from './PhotoCaptureScreen';

test('attaches each photo as it is taken', async () => {
  const {getLead} = await renderLeadScreen(PhotoCaptureScreen);
  await pressControl('Take photo');
  await pressControl('Take photo');
  expect(getLead().attachments).toMatchObject([{kind: 'photo'}, {kind: 'photo'}]);
  expect(screen.getByText('2 photos added')).toBeOnTheScreen();
});

test('offers the gallery when the camera is denied', async () => {
  const platform = createFakePlatform({permissions: {camera: 'denied'}});
  const {getLead} = await renderLeadScreen(PhotoCaptureScreen, {platform});
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await pressControl('Choose from gallery');
  expect(getLead().attachments).toHaveLength(1);
});
