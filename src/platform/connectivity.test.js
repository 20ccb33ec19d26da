import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://fairjot.example/api/v1';

function collectValues(nativeValues) {
  const values = [];
  createConnectivity(API_URL).subscribe(value => values.push(value));
  nativeValues.forEach(isConnected => NetInfo.addEventListener.mock.lastCall[0]({isConnected}));
  return values;
}

test("replaces the library's default reachability host", () => {
  createConnectivity(API_URL);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${API_URL}/health`);
});

test('reports the first value and then only changes', () => {
  expect(collectValues([true, true, false, false, true])).toEqual([true, false, true]);
});

test('treats an unknown state as connected', () => {
  expect(collectValues([null])).toEqual([true]);
});
