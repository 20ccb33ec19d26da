import {adoptRemoteChanges, listRemoteChanges} from './remoteChanges';

const NEED = {id: 'need', weight: 1};
const BUDGET = {id: 'budget', weight: 1};
const TIMING = {id: 'timing', weight: 1};
const HEAVY_NEED = {...NEED, weight: 5};

test.each([
  ['both add a record', [NEED], [NEED, BUDGET], [NEED, TIMING], [NEED, BUDGET, TIMING]],
  ['the other removes a record', [NEED, BUDGET], [HEAVY_NEED, BUDGET], [NEED], [HEAVY_NEED]],
  ['the other removes an edited record', [NEED], [HEAVY_NEED], [], [HEAVY_NEED]],
  ['the other edits a removed record', [NEED], [], [HEAVY_NEED], []],
  ['the other reorders the list', [NEED, BUDGET], [NEED, BUDGET], [BUDGET, NEED], [BUDGET, NEED]],
])('combines the lists when %s', (_, base, input, saved, expectedList) => {
  const changes = listRemoteChanges({list: base}, {list: saved}, [{list: input}]);
  expect(adoptRemoteChanges({list: input}, changes)).toEqual({list: expectedList});
});

test('tells a remote change from an own one whose response was lost', () => {
  const submissions = [{list: [NEED, BUDGET]}, {list: [NEED]}];
  const changes = listRemoteChanges({list: [NEED]}, {list: [NEED, BUDGET, TIMING]}, submissions);
  expect(changes.map(change => change.recordId)).toEqual(['timing']);
});
