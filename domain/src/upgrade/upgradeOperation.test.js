import {validateOperation} from '../operations/validateOperation.js';
import {buildOperation} from '../testing/factories.js';
import {upgradeOperation} from './upgradeOperation.js';

test('converts the resolution of a conflict note to a valid one of its earlier value', () => {
  const operation = upgradeOperation(
    buildOperation('conflict.resolve', {noteId: 'operation:city', resolution: 'restore'}),
  );

  validateOperation(operation);
  expect(operation.payload).toEqual({earlierValueId: 'operation:city', resolution: 'restore'});
});
