import {LIMITS} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {fillStorage, renderConversation} from '../testing/renderLeadScreen';

test.each([
  ['Voice', ROUTES.VOICE_MEMO],
  ['Sketch', ROUTES.SKETCH],
  ['Add a colleague', ROUTES.COLLEAGUE_SCAN],
])('%s opens its screen for the lead', async (label, name) => {
  const {getCurrentRoute, getLead} = await renderConversation();
  await pressControl(label);
  expect(getCurrentRoute()).toMatchObject({name, params: {leadId: getLead().id}});
});

describe('a note', () => {
  async function typeNote(text) {
    const context = await renderConversation({isOnline: false});
    await pressControl('Note');
    await fillFields({'Note text': text});
    return context;
  }

  test('is saved at the limit, counting each emoji once', async () => {
    const text = '👍'.repeat(LIMITS.noteLength);
    const {getLead} = await typeNote(text);
    expect(screen.getByText('5,000 / 5,000')).toBeOnTheScreen();
    await pressControl('Save note');
    expect(getLead().notes).toMatchObject([{text}]);
  });

  test("is confirmed by a toast that does not cover the lead's name", async () => {
    await typeNote('Wants a quote');
    await pressControl('Save note');
    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({bottom: 0});
  });

  test.each([
    ['blank', ' \n ', 'Fill in this field.'],
    ['too long', 'a'.repeat(LIMITS.noteLength + 1), 'This is too long. Shorten it.'],
  ])('is refused when it is %s', async (_, text, expectedMessage) => {
    await typeNote(text);
    await pressControl('Save note');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('stays when the user closes the sheet and keeps editing', async () => {
    await typeNote('Wants a quote');
    await pressControl('Dismiss');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Wants a quote');
  });

  test('stays in the sheet when storage is full', async () => {
    const {platform} = await typeNote('Wants a quote');
    fillStorage(platform);
    await pressControl('Save note');
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Wants a quote');
  });

  test('is saved when a teammate deletes the lead during typing', async () => {
    const {session, getLead} = await typeNote('Wants a quote');
    await act(() => session.storeLeads([{...getLead(), deleted: true, version: 2}]));
    await act(async () => {});
    expect(getLead().notes).toMatchObject([{text: 'Wants a quote'}]);
  });

  test('is empty again after a discard', async () => {
    await typeNote('Wants a quote');
    await pressControl('Dismiss');
    await pressControl('Discard');
    await pressControl('Note');
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('');
  });
});

describe('the gallery', () => {
  async function pickPhotos(platform) {
    const context = await renderConversation({platform});
    await pressControl('Photo');
    await pressControl('Choose from gallery');
    return context;
  }

  test('allows 20 photos per selection', async () => {
    const {platform} = await pickPhotos();
    expect(platform.pickers.pickImages).toHaveBeenCalledWith({limit: 20});
  });

  test('attaches the rest of a selection with an unreadable image', async () => {
    const platform = createFakePlatform();
    const selection = [1, 2, 3].map(() => ({uri: platform.controls.createTemporaryFile()}));
    platform.pickers.pickImages.mockResolvedValue(selection);
    platform.images.resizeImage.mockRejectedValueOnce(new Error('The image is truncated'));
    const {getLead} = await pickPhotos(platform);
    expect(getLead().attachments).toHaveLength(2);
    expect(screen.getByText(/^1 image couldn’t be opened/)).toBeOnTheScreen();
  });

  test('explains a denied permission', async () => {
    await pickPhotos(createFakePlatform({permissions: {photos: 'denied'}}));
    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  });
});
