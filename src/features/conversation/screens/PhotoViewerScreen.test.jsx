import {screen} from '@testing-library/react-native';
import {COLLEAGUE} from '../../../app/testing/factories';
import {pressControl} from '../../../app/testing/userActions';
import {buildAttachment} from '../testing/factories';
import {renderLeadScreen} from '../testing/renderLeadScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

function renderViewer(attachments, {lead, snapshot} = {}) {
  return renderLeadScreen(PhotoViewerScreen, {
    lead: {attachments, ...lead},
    snapshot,
    params: {attachmentId: attachments[0].id},
  });
}

test('opens on the chosen image among those of its kind', async () => {
  await renderViewer(['photo', 'sketch', 'photo'].map(kind => buildAttachment(kind)));
  expect(screen.getByRole('heading', {name: 'Photo 2 of 2'})).toBeOnTheScreen();
});

test('closes when its last image is deleted', async () => {
  const {getLead, getCurrentRoute} = await renderViewer([buildAttachment('photo')]);
  await pressControl('Delete photo');
  await pressControl('Delete');
  expect(getLead().attachments).toEqual([]);
  expect(getCurrentRoute().name).toBe('Previous');
});

test("offers a member no deletion of a teammate's photo on a teammate's lead", async () => {
  await renderViewer([buildAttachment('photo', {createdBy: COLLEAGUE.id})], {
    lead: {ownerId: COLLEAGUE.id},
    snapshot: {role: 'member'},
  });
  expect(screen.queryByRole('button', {name: 'Delete photo'})).not.toBeOnTheScreen();
});
