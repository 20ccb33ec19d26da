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

test("ends Android's background task after the work of every caller", async () => {
  const finishSlowWork = jest.fn();
  lifecycle.keepRunningUntil(new Promise(setImmediate).then(finishSlowWork));
  lifecycle.keepRunningUntil(Promise.resolve());
  await waitForBackgroundWork();
  expect(finishSlowWork).toHaveBeenCalled();
});
