import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectValues(nativeValues) {
  const values = [];
  createConnectivity().subscribe(value => values.push(value));
  nativeValues.forEach(isConnected => NetInfo.addEventListener.mock.lastCall[0]({isConnected}));
  return values;
}

test("turns the library's reachability probe off", () => {
  createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reports the first value and then only changes', () => {
  expect(collectValues([true, true, false, false, true])).toEqual([true, false, true]);
});

test('treats an unknown state as connected', () => {
  expect(collectValues([null])).toEqual([true]);
});
