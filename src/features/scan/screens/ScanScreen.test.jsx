import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentLeads, selectUploadItem} from '../../../sync';
import ScanScreen from './ScanScreen';

const getCameraView = () => screen.queryByTestId('camera-view', {includeHiddenElements: true});
const renderDeniedScanner = () =>
  renderScreen(ScanScreen, {platform: createFakePlatform({permissions: {camera: 'denied'}})});

describe('the shutter', () => {
  test('creates an unreviewed lead', async () => {
    const {getState} = await renderScreen(ScanScreen, {isOnline: false});

    await pressControl('Take photo');

    expect(selectCurrentLeads(getState())).toMatchObject([
      {isReviewed: false, ocrStatus: 'pending'},
    ]);
  });

  test('queues the card for upload', async () => {
    const {getState} = await renderScreen(ScanScreen, {isOnline: false});

    await pressControl('Take photo');

    const [lead] = selectCurrentLeads(getState());
    expect(selectUploadItem(getState(), lead.cardImageId).upload.mimeType).toBe('image/jpeg');
  });

  test('opens the form of the new lead', async () => {
    const {getState, getCurrentRoute} = await renderScreen(ScanScreen);

    await pressControl('Take photo');

    const [{id: leadId}] = selectCurrentLeads(getState());
    expect(getCurrentRoute()).toMatchObject({name: ROUTES.LEAD_EDIT, params: {leadId}});
  });

  test('crops and downscales the photo', async () => {
    const {platform} = await renderScreen(ScanScreen);

    await pressControl('Take photo');

    expect(platform.images.resizeImage).toHaveBeenCalledWith(expect.any(String), {
      maxDimension: 2000,
      getCrop: expect.any(Function),
    });
  });

  test('deletes the photo and its downscaled copy', async () => {
    const {platform} = await renderScreen(ScanScreen);
    const deleteTemporaryFile = jest.spyOn(platform.files, 'deleteTemporaryFile');

    await pressControl('Take photo');

    expect(deleteTemporaryFile).toHaveBeenCalledTimes(2);
  });

  test('takes one photo on a double tap', async () => {
    const {getState} = await renderScreen(ScanScreen);
    const shutter = screen.getByRole('button', {name: 'Take photo'});

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    expect(selectCurrentLeads(getState())).toHaveLength(1);
  });

  test('reports a failed photo', async () => {
    const {platform} = await renderScreen(ScanScreen);
    platform.controls.takePhoto.mockRejectedValue(new Error('Capture failed'));

    await pressControl('Take photo');

    expect(screen.getByText('The photo didn’t work. Try again.')).toBeOnTheScreen();
  });

  test('reports full storage', async () => {
    const {platform} = await renderScreen(ScanScreen);
    platform.controls.setStorageWriteError(new Error('ENOSPC'));

    await pressControl('Take photo');

    expect(screen.getByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
  });
});

describe('batch capture', () => {
  test('stays on the camera and counts the cards', async () => {
    await renderScreen(ScanScreen);
    await pressControl('Stack', 'tab');

    await pressControl('Take photo');
    await pressControl('Take photo');

    expect(screen.getByRole('button', {name: '2 cards · Review'})).toBeOnTheScreen();
  });

  test('opens the scans to review from the counter', async () => {
    const {getCurrentRoute} = await renderScreen(ScanScreen);
    await pressControl('Stack', 'tab');
    await pressControl('Take photo');

    await pressControl('1 card · Review');

    expect(getCurrentRoute()).toMatchObject({name: ROUTES.LEADS, params: {filter: 'toReview'}});
  });

  test('keeps the other gallery images when one is broken', async () => {
    const {platform, getState} = await renderScreen(ScanScreen);
    const createImage = () => ({uri: platform.controls.createTemporaryFile()});
    platform.pickers.pickImages.mockResolvedValue([createImage(), createImage(), createImage()]);
    platform.images.resizeImage.mockRejectedValueOnce(new Error('Cannot decode the image'));
    await pressControl('Stack', 'tab');

    await pressControl('Gallery');

    expect(selectCurrentLeads(getState())).toHaveLength(2);
    expect(screen.getByText(/This image couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('asks for permission at first use', async () => {
    const {platform} = await renderScreen(ScanScreen);

    expect(platform.permissions.requestPermission.mock.calls).toEqual([['camera']]);
  });

  test('switches the torch on', async () => {
    await renderScreen(ScanScreen);

    await pressControl('Torch', 'switch');

    expect(getCameraView()).toHaveProp('isTorchOn', true);
  });

  test('stops while another screen covers it', async () => {
    await renderScreen(ScanScreen);

    await pressControl('Enter manually');

    expect(getCameraView()).toBeNull();
  });

  test('stops in the background', async () => {
    const {platform} = await renderScreen(ScanScreen);

    await act(async () => platform.controls.setForeground(false));

    expect(getCameraView()).toBeNull();
  });

  test('disables the shutter while it is interrupted', async () => {
    await renderScreen(ScanScreen);

    fireEvent(getCameraView(), 'stop');

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });

  test('starts again after an error', async () => {
    await renderScreen(ScanScreen);
    fireEvent(getCameraView(), 'error', new Error('Camera is in use'));
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  });
});

describe('without permission', () => {
  test('links to the system settings', async () => {
    const {platform} = await renderDeniedScanner();

    await pressControl('Open settings');

    expect(platform.permissions.openSettings).toHaveBeenCalled();
  });

  test('offers manual entry', async () => {
    const {getCurrentRoute} = await renderDeniedScanner();

    await pressControl('Enter manually');

    expect(getCurrentRoute().name).toBe(ROUTES.LEAD_EDIT);
  });

  test('still takes a card from the gallery', async () => {
    const {getState} = await renderDeniedScanner();

    await pressControl('Gallery');

    expect(selectCurrentLeads(getState())).toHaveLength(1);
  });

  test('shows the camera once the settings allow it', async () => {
    const {platform} = await renderDeniedScanner();
    platform.controls.setPermission('camera', 'granted');

    await act(async () => platform.controls.setForeground(true));

    expect(getCameraView()).toBeOnTheScreen();
  });
});
