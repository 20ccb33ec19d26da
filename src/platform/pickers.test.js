import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {pickers} from './pickers';
import {deleteStaleTemporaryFiles} from './temporaryFiles';
import {entries} from './testing/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./testing/fileSystemMock'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: '*/*', pdf: 'application/pdf'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

test('resolves a cancelled image selection to an empty list', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await pickers.pickImages({limit: 20})).toEqual([]);
});

test('leaves all resizing and re-encoding to the app on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchImageLibrary.mockResolvedValue({didCancel: true});
  await pickers.pickImages({limit: 20});
  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 20,
    assetRepresentationMode: 'compatible',
  });
});

test('has the picker re-encode on Android, which converts HEIC to JPEG', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockResolvedValue({didCancel: true});
  await pickers.pickImages({limit: 1});
  expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
});

test('enforces the limit when the system picker does not', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///1.jpg'}, {uri: 'file:///2.jpg'}]});
  expect(await pickers.pickImages({limit: 1})).toEqual([{uri: 'file:///1.jpg'}]);
});

test('rejects with the cause when the image picker fails', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});
  await expect(pickers.pickImages({limit: 1})).rejects.toThrow('Activity error');
});

test('resolves a cancelled document selection to an empty list', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await pickers.pickPdfs()).toEqual([]);
});

test('returns a local copy of the document under its original name', async () => {
  pick.mockResolvedValue([{uri: 'content://drive/7', name: 'Übersicht 2027.pdf', size: null}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/document.pdf'}]);
  entries.set('/cache/document.pdf', '%PDF');
  expect(await pickers.pickPdfs()).toEqual([
    {
      uri: expect.stringMatching(/^file:.*\.pdf$/),
      name: 'Übersicht 2027.pdf',
      sizeBytes: 4,
    },
  ]);
});

test('rejects with the cause when the document cannot be copied', async () => {
  pick.mockResolvedValue([{uri: 'content://drive/7', name: 'a.pdf'}]);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);
  await expect(pickers.pickPdfs()).rejects.toThrow('No space left');
});

test('resolves a cancelled table selection to null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await pickers.pickTable()).toBeNull();
});

test('returns a local copy of the table', async () => {
  pick.mockResolvedValue([{uri: 'content://drive/8', name: 'Gäste.csv'}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/list'}]);
  entries.set('/cache/list', 'Name');
  expect(await pickers.pickTable()).toEqual({
    uri: expect.stringMatching(/^file:/),
    name: 'Gäste.csv',
    sizeBytes: 4,
  });
});

test.each(['pickPdfs', 'pickTable'])('%s does not copy a file over the size limit', async name => {
  pick.mockResolvedValue([{uri: 'content://media/9', name: 'Stand.mp4', size: 3e9}]);
  keepLocalCopy.mockClear();

  const [file] = [await pickers[name]()].flat();

  expect(file.sizeBytes).toBe(3e9);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('leaves no picked table behind after the next launch', async () => {
  pick.mockResolvedValue([{uri: 'content://drive/8', name: 'Gäste.csv'}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/list'}]);
  entries.set('/cache/list', 'Sam Probe');
  await pickers.pickTable();

  await deleteStaleTemporaryFiles();

  expect([...entries.values()]).not.toContain('Sam Probe');
});
