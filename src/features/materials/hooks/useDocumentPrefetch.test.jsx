import {act, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {buildMaterial, buildSnapshot} from '../../../app/testing/factories';
import {mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import MaterialsScreen from '../screens/MaterialsScreen';
import {PREFETCH_RETRY_DELAY_MS, useDocumentPrefetch} from './useDocumentPrefetch';

const pdf = buildMaterial({kind: 'document'});

function PrefetchingScreen() {
  useDocumentPrefetch();
  return <MaterialsScreen />;
}

function renderWithPrefetch(materials, {failureCount = 0} = {}) {
  const platform = createFakePlatform();
  const {files, controls} = platform;
  files.downloadFile = jest.fn(async (url, path) => {
    if (files.downloadFile.mock.calls.length <= failureCount) {
      throw new Error('Connection lost');
    }
    await files.importFile(controls.createTemporaryFile(), path);
  });
  const http = mockHttp();
  http.respondTo('POST', '/media/urls', ({body}) => ({
    data: {urls: body.items.map(item => ({...item, url: `https://api.example/${item.id}`}))},
  }));
  return renderScreen(PrefetchingScreen, {platform, http, snapshot: buildSnapshot({materials})});
}

afterEach(() => jest.useRealTimers());

test('downloads a document that was never opened', async () => {
  await renderWithPrefetch([pdf]);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('downloads a document that an admin adds later', async () => {
  const {session} = await renderWithPrefetch([]);

  await act(() => session.saveTeamChange({data: buildSnapshot({materials: [pdf]})}));

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('repeats a failed download', async () => {
  jest.useFakeTimers();
  await renderWithPrefetch([pdf], {failureCount: 1});
  await act(() => jest.advanceTimersByTimeAsync(PREFETCH_RETRY_DELAY_MS / 2));
  expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(PREFETCH_RETRY_DELAY_MS));

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});
