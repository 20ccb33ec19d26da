import {screen} from '@testing-library/react-native';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {buildAttachment} from '../testing/factories';
import {renderLeadScreen} from '../testing/renderLeadScreen';
import PhotoGridScreen from './PhotoGridScreen';

function renderPhotoGrid(attachments) {
  return renderLeadScreen(PhotoGridScreen, {lead: {attachments}, params: {kind: 'photo'}});
}

test('shows only the images of its kind', async () => {
  await renderPhotoGrid(['photo', 'sketch', 'photo'].map(kind => buildAttachment(kind)));
  expect(screen.getAllByRole('button', {name: /\d of \d/})).toHaveLength(2);
});

test('opens the viewer on the pressed image', async () => {
  const photo = buildAttachment('photo');
  const {getCurrentRoute} = await renderPhotoGrid([photo]);
  await pressControl('Photo 1 of 1');
  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.PHOTO_VIEWER,
    params: {attachmentId: photo.id},
  });
});

test('leads back to the lead when no image is left', async () => {
  const {getCurrentRoute} = await renderPhotoGrid([]);
  await pressControl('Back to the lead');
  expect(getCurrentRoute().name).toBe('Previous');
});
