import {lifecycle, waitForBackgroundWork} from './lifecycle';
import {mockAppState} from './testing/appState';

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('reports the app states %j as %j', (states, expected) => {
  const emitAppState = mockAppState();
  const values = [];
  lifecycle.subscribe(value => values.push(value));
  states.forEach(state => emitAppState(state));
  expect(values).toEqual(expected);
});

test("ends Android's background task with the latest work", async () => {
  lifecycle.keepRunningUntil(Promise.resolve('first'));
  lifecycle.keepRunningUntil(Promise.resolve('second'));
  expect(await waitForBackgroundWork()).toBe('second');
});
