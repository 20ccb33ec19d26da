import {TurboModuleRegistry} from 'react-native';
import {assertReleaseApiUrl} from '../../scripts/assertReleaseApiUrl';
import {getBuiltInApiUrl} from './apiUrl';

function setScriptUrl(scriptURL) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({getConstants: () => ({scriptURL})});
}

afterEach(() => jest.restoreAllMocks());

test('uses the configured address without a trailing slash', () => {
  expect(getBuiltInApiUrl('https://fairjot.example/api/v1/')).toBe(
    'https://fairjot.example/api/v1',
  );
});

test.each(['10.0.2.2', 'localhost', '[::1]'])('defaults to port 4000 on Metro host %s', host => {
  setScriptUrl(`http://${host}:8081/index.bundle?platform=android`);
  expect(getBuiltInApiUrl('')).toBe(`http://${host}:4000/api/v1`);
});

test('names the missing setting when Metro does not serve the bundle', () => {
  setScriptUrl('file:///app/main.jsbundle');
  expect(() => getBuiltInApiUrl('')).toThrow('FAIRJOT_API_URL');
});

test.each([
  undefined,
  'http://fairjot.example/api/v1',
  'fairjot.example/api/v1',
  'https://fairjot.example',
  'https://fairjot.example/leads/api/v1',
  'https://fair jot.example/api/v1',
])('refuses a release build for the address %p', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow('FAIRJOT_API_URL');
});

test('accepts a release build for an HTTPS address', () => {
  expect(() => assertReleaseApiUrl('https://fairjot.example:8443/api/v1')).not.toThrow();
});
