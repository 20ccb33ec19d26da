import {Platform} from 'react-native';
import {PERMISSIONS, check, request} from 'react-native-permissions';
import {createPermissions} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

async function createRefusedPermissions() {
  const permissions = createPermissions();
  check.mockResolvedValue('denied');
  request.mockResolvedValue('blocked');
  await permissions.requestPermission('camera');
  return permissions;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the check result %s to %s', async (result, expected) => {
  check.mockResolvedValue(result);
  expect(await createPermissions().checkPermission('camera')).toBe(expected);
});

test.each([
  ['ios', PERMISSIONS.IOS.MICROPHONE],
  ['android', PERMISSIONS.ANDROID.RECORD_AUDIO],
])('requests the microphone on %s as %s', async (platformName, expected) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  await createPermissions().requestPermission('microphone');
  expect(request).toHaveBeenCalledWith(expected);
});

test('remembers a refusal that Android does not report on check', async () => {
  const permissions = await createRefusedPermissions();
  expect(await permissions.checkPermission('camera')).toBe('denied');
});

test('reports a permission that was granted in Settings after a refusal', async () => {
  const permissions = await createRefusedPermissions();
  check.mockResolvedValue('granted');
  expect(await permissions.checkPermission('camera')).toBe('granted');
});

test('grants photos without a system request', async () => {
  expect(await createPermissions().requestPermission('photos')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});
