import {files} from './files';
import {deleteStaleTemporaryFiles} from './temporaryFiles';
import {downloadFile, entries} from './testing/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./testing/fileSystemMock'));

const MEDIA_URL = 'https://fairjot.example/media/1';

function mockDownload(respond) {
  downloadFile.mockImplementation(options => {
    entries.set(options.toFile, 'downloaded');
    return {jobId: 1, promise: respond(options)};
  });
}

beforeEach(() => entries.clear());

test('imports a file whose URI has percent escapes', async () => {
  entries.set('/app/tmp/Übersicht 2027.pdf', 'content');
  await files.importFile('file:///app/tmp/%C3%9Cbersicht%202027.pdf', 'member/1.pdf');
  expect(await files.getFileUri('member/1.pdf')).toBe('file:///app/Documents/media/member/1.pdf');
});

test('overwrites an existing file on import', async () => {
  entries.set('/app/tmp/new.jpg', 'new').set('/app/Documents/media/1.jpg', 'old');
  await files.importFile('file:///app/tmp/new.jpg', '1.jpg');
  expect(entries.get('/app/Documents/media/1.jpg')).toBe('new');
});

test('keeps the existing file when an import fails', async () => {
  entries.set('/app/Documents/media/1.jpg', 'old');
  await files.importFile('file:///app/tmp/absent.jpg', '1.jpg').catch(() => {});
  expect(entries.get('/app/Documents/media/1.jpg')).toBe('old');
});

test('returns null as the URI of an absent file', async () => {
  expect(await files.getFileUri('absent.jpg')).toBeNull();
});

test('stores a completed download', async () => {
  mockDownload(async () => ({statusCode: 200}));
  await files.downloadFile(MEDIA_URL, '1.jpg');
  expect(entries.get('/app/Documents/media/1.jpg')).toBe('downloaded');
});

test('reports download progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockDownload(async ({progress}) => {
    progress({bytesWritten: 50, contentLength: 200});
    return {statusCode: 200};
  });
  await files.downloadFile(MEDIA_URL, '1.jpg', {onProgress});
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  ['an error status', async () => ({statusCode: 403})],
  ['a network error', () => Promise.reject(new Error('timeout'))],
  ['a dropped connection on iOS', ({resumable}) => new Promise(() => resumable())],
])('rejects and leaves no file after %s', async (description, respond) => {
  mockDownload(respond);
  await expect(files.downloadFile(MEDIA_URL, '1.jpg')).rejects.toThrow();
  expect([...entries.keys()]).toEqual([]);
});

test.each(['deleteFile', 'deleteDirectory'])('%s succeeds for an absent path', async method => {
  await expect(files[method]('absent')).resolves.toBeUndefined();
});

test('lists the file names of a directory', async () => {
  entries.set('/app/tmp/new.jpg', 'new');
  await files.importFile('file:///app/tmp/new.jpg', 'queued/1.jpg');
  expect(await files.listFileNames('queued')).toEqual(['1.jpg']);
});

test('lists no file names for an absent directory', async () => {
  expect(await files.listFileNames('absent')).toEqual([]);
});

test("creates a form part in React Native's shape", async () => {
  const part = await files.createFormPart('file:///1.jpg', {name: '1.jpg', mimeType: 'image/jpeg'});
  expect(part).toEqual({uri: 'file:///1.jpg', name: '1.jpg', type: 'image/jpeg'});
});

test.each([
  ['fairjot-1.jpg', 0],
  ['rn_image_picker_lib_temp_1.jpg', 0],
  ['VisionCamera_4711.jpg', 0],
  ['E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpeg', 0],
  ['image_cache', 1],
])('of the temporary file %s leaves %i at launch', async (name, expectedCount) => {
  entries.set(`/app/tmp/${name}`, 'content');
  await deleteStaleTemporaryFiles();
  expect(entries.size).toBe(expectedCount);
});

test('refuses a path that leaves its directory', async () => {
  await expect(files.deleteDirectory('members/1/cache/../../2')).rejects.toThrow(
    'parent directory',
  );
});
