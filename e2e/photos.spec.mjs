import {createConversationScreens, PHOTO_FILE, VISITOR} from './support/conversation.mjs';
import {expect, test as base} from './support/fixtures.mjs';

const PHOTO_COUNT = 100;

const test = base.extend({
  /** A device on Lead detail of a lead with many photos. It counts the images that it requests. */
  async detail({team, openDevice}, use) {
    const {api} = team.admin;
    const lead = await api.createLead({eventId: team.event.id, ...VISITOR});
    for (let index = 0; index < PHOTO_COUNT; index += 1) {
      await api.addAttachment(lead, {kind: 'photo', content: PHOTO_FILE.buffer});
    }
    const device = await openDevice(team.admin);
    const {getButton, getPhoto, openLead} = createConversationScreens(device);
    const requestedItems = [];
    device.page.on('request', request => {
      if (request.method() === 'POST' && request.url().includes('/media/urls?')) {
        requestedItems.push(...request.postDataJSON().items);
      }
    });
    const waitForPhoto = position =>
      getPhoto(position, PHOTO_COUNT).locator('img').waitFor({state: 'attached'});
    await openLead();
    await waitForPhoto(6);

    await use({
      countRequests: variant => requestedItems.filter(item => item.variant === variant).length,
      openPhoto: position => getPhoto(position, PHOTO_COUNT).click(),
      async openGrid() {
        await getButton('conversation:showAll', {total: PHOTO_COUNT}).click();
        await waitForPhoto(12);
      },
    });
  },
});

test.slow();

test('Lead detail loads only the six thumbnails that it shows', ({detail}) => {
  expect(detail.countRequests('thumbnail')).toBe(6);
});

test('the photo grid loads only the thumbnails near its viewport', async ({detail}) => {
  await detail.openGrid();
  expect(detail.countRequests('thumbnail')).toBeLessThan(60);
});

test('only the photo that is opened loads its original', async ({detail}) => {
  await detail.openGrid();
  await detail.openPhoto(12);
  await expect.poll(() => detail.countRequests('original')).toBe(1);
});
