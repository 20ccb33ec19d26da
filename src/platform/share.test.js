import {Platform} from 'react-native';
import FileShare from 'react-native-share';
import {share} from './share';
import {entries} from './testing/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./testing/fileSystemMock'));
jest.mock('react-native-share', () => ({open: jest.fn()}));

beforeEach(() => FileShare.open.mockResolvedValue({success: true}));

async function shareExport(fileName) {
  entries.set('/app/Documents/media/1', 'content');
  await share.shareFile({uri: 'file:///app/Documents/media/1', fileName, mimeType: 'text/vcard'});
  return FileShare.open.mock.lastCall[0];
}

test.each([
  ['Köln #1.vcf', 'K%C3%B6ln%20%231.vcf'],
  ['Expo 26/27.vcf', 'Expo%2026-27.vcf'],
])('shares a temporary copy named after %s', async (fileName, expectedName) => {
  const {url} = await shareExport(fileName);
  expect(url).toMatch(new RegExp(`^file:///app/tmp/[^/]+/${expectedName}$`));
});

test.each([
  ['ios', true, true],
  ['ios', false, false],
  ['android', true, true],
  ['android', false, null],
])('on %s, reports the success %s as %s', async (system, success, expectedResult) => {
  jest.replaceProperty(Platform, 'OS', system);
  FileShare.open.mockResolvedValue({success});
  entries.set('/app/Documents/media/1', 'content');
  const file = {uri: 'file:///app/Documents/media/1', fileName: 'leads.csv', mimeType: 'text/csv'};
  expect(await share.shareFile(file)).toBe(expectedResult);
});

test('shares a text as a file', async () => {
  await share.shareTextFile({text: 'BEGIN:VCARD', fileName: 'Probe.vcf', mimeType: 'text/vcard'});
  const {url} = FileShare.open.mock.lastCall[0];
  expect(entries.get(url.replace('file://', '')).toString()).toBe('BEGIN:VCARD');
});

test('does not treat a dismissed share sheet as a failure', async () => {
  expect(await shareExport('leads.vcf')).toMatchObject({failOnCancel: false});
});

test('deletes the shared copies on request', async () => {
  await shareExport('leads.vcf');
  await share.deleteSharedFiles();
  expect([...entries.keys()].filter(path => path.endsWith('.vcf'))).toEqual([]);
});
