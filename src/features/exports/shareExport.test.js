import {createFakePlatform} from '../../../dev/testing/createFakePlatform';
import {HttpRequestError} from '../../api/HttpRequestError';
import {MAX_UNREACHABLE_POLL_COUNT, shareExport} from './shareExport';
import {buildExport, EXPORT_ID} from './testing/mockExportServer';

const UNREACHABLE_ERROR = new HttpRequestError('NETWORK_UNREACHABLE', 'Network Error');

let api, platform, controller, onProgress;

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  jest.spyOn(global, 'fetch').mockImplementation(async () => new Response('BEGIN:VCARD'));
  api = {
    get: jest.fn().mockResolvedValue({data: buildExport()}),
    delete: jest.fn().mockResolvedValue({}),
  };
  platform = createFakePlatform();
  controller = new AbortController();
  onProgress = jest.fn();
});

afterEach(() => jest.useRealTimers());

/** Resolves to the error code, or to null on success. */
async function runShareExport() {
  const session = {api, temporaryDirectory: 'temporary'};
  const queuedExport = buildExport({status: 'queued', progress: 0, url: null});
  const options = {signal: controller.signal, onProgress};
  const result = shareExport({session, platform}, queuedExport, options).then(
    () => null,
    error => error.code,
  );
  await jest.runAllTimersAsync();
  return result;
}

test('shares the file under the name and type that the server gives', async () => {
  await runShareExport();
  expect(platform.share.shareFile).toHaveBeenCalledWith({
    uri: expect.stringContaining('leads.vcf'),
    fileName: 'leads.vcf',
    mimeType: 'text/vcard',
  });
});

test('reports each step with its progress', async () => {
  api.get.mockResolvedValueOnce({data: buildExport({status: 'running', progress: 0.4})});
  await runShareExport();
  expect(onProgress.mock.calls.flat()).toEqual([
    {step: 'queued', fraction: 0},
    {step: 'running', fraction: 0.4},
    {step: 'downloading', fraction: 0},
    {step: 'downloading', fraction: 1},
  ]);
});

test('leaves no file on the device after sharing', async () => {
  await runShareExport();
  expect(platform.controls.listFilePaths()).toEqual([]);
});

test('leaves no file on the device when the share sheet fails', async () => {
  platform.share.shareFile.mockRejectedValue(new Error('No activity found'));
  await runShareExport();
  expect(platform.controls.listFilePaths()).toEqual([]);
});

test("deletes the server's copy after sharing", async () => {
  await runShareExport();
  expect(api.delete).toHaveBeenCalledWith(`/exports/${EXPORT_ID}`);
});

test('deletes the export on the server when it is cancelled', async () => {
  controller.abort();
  expect(await runShareExport()).toBe('EXPORT_CANCELLED');
  expect(api.delete).toHaveBeenCalledWith(`/exports/${EXPORT_ID}`);
});

test('opens no share sheet when it is cancelled during the download', async () => {
  onProgress.mockImplementation(({step}) => step === 'downloading' && controller.abort());
  await runShareExport();
  expect(platform.share.shareFile).not.toHaveBeenCalled();
});

test('continues after a poll gets no answer', async () => {
  api.get.mockRejectedValueOnce(UNREACHABLE_ERROR);
  expect(await runShareExport()).toBeNull();
});

test('fails when the server stays unreachable', async () => {
  api.get.mockRejectedValue(UNREACHABLE_ERROR);
  expect(await runShareExport()).toBe('NETWORK_UNREACHABLE');
  expect(api.get).toHaveBeenCalledTimes(MAX_UNREACHABLE_POLL_COUNT);
});

test('fails with EXPORT_REMOVED when the export has been deleted', async () => {
  api.get.mockRejectedValue(new HttpRequestError('NOT_FOUND', 'Not found', {status: 404}));
  expect(await runShareExport()).toBe('EXPORT_REMOVED');
});

test('fails with EXPORT_DOWNLOAD_FAILED when the URL is refused', async () => {
  fetch.mockResolvedValue(new Response('', {status: 403}));
  expect(await runShareExport()).toBe('EXPORT_DOWNLOAD_FAILED');
});
