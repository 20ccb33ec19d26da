import {screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import BrandingScreen from './BrandingScreen';

async function renderEditor(options) {
  const result = await renderScreen(BrandingScreen, options);
  result.http.respondTo('PATCH', '/team', {data: buildSnapshot()});
  result.http.respondTo('POST', '/media', {data: {id: createUuid(), url: null, urls: []}});
  const getChanges = () => result.http.requests.find(({method}) => method === 'PATCH')?.body;
  return {...result, getChanges};
}

test('saves only the chosen color', async () => {
  const {getChanges} = await renderEditor();
  await pressControl('Yellow', 'radio');

  await pressControl('Save');

  expect(getChanges()).toEqual({primaryColor: '#FFD400'});
});

test('completes a typed hex code', async () => {
  const {getChanges} = await renderEditor();
  await fillFields({'Hex code': ' f80'});

  await pressControl('Save');

  expect(getChanges()).toEqual({primaryColor: '#FF8800'});
});

test('refuses text that is no color', async () => {
  const {getChanges} = await renderEditor();
  await fillFields({'Hex code': 'blue'});

  await pressControl('Save');

  expect(screen.getByText(/Enter a color like/)).toBeOnTheScreen();
  expect(getChanges()).toBeUndefined();
});

test('uploads a picked logo before it saves its id', async () => {
  const {http, getChanges} = await renderEditor();
  await pressControl('Choose a logo');

  await pressControl('Save');

  const urls = http.requests.map(({url}) => url).filter(url => url !== '/media/urls');
  expect(urls).toEqual(['/media', '/team']);
  expect(getChanges()).toEqual({logoId: expect.any(String)});
});

test('removes the start image', async () => {
  const snapshot = buildSnapshot({team: {startImageId: createUuid()}});
  const {getChanges} = await renderEditor({snapshot});
  await pressControl('Remove the start image');

  await pressControl('Save');

  expect(getChanges()).toEqual({startImageId: null});
});

test('asks before a picked image is lost', async () => {
  await renderEditor();
  await pressControl('Choose a start image');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('explains a denied photo permission', async () => {
  await renderEditor({platform: createFakePlatform({permissions: {photos: 'denied'}})});

  await pressControl('Choose a logo');

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
});
