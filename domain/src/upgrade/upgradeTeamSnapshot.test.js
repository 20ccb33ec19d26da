import {upgradeTeamSnapshot} from './upgradeTeamSnapshot.js';

const EMPTY_SNAPSHOT = {
  team: {},
  members: [],
  events: [],
  questions: [],
  criteria: [],
  materials: [],
  templates: [],
  targets: [],
};
const REMOVED_MEMBER = {
  id: 'removed',
  email: 'alex@probe.example',
  active: false,
  joinedAt: '2025-03-01T09:00:00.000Z',
};

const upgradeMembers = members => upgradeTeamSnapshot({...EMPTY_SNAPSHOT, members}).members;

test("omits a removed member's address", () => {
  expect(upgradeMembers([REMOVED_MEMBER])).toMatchObject([{id: 'removed', email: null}]);
});

test('unifies the members that share an address', () => {
  const rejoinedMember = {...REMOVED_MEMBER, id: 'rejoined', active: true};

  expect(upgradeMembers([REMOVED_MEMBER, rejoinedMember])).toMatchObject([
    {id: 'rejoined', previousIds: ['removed']},
  ]);
});

test("gives a template the team's language and no default materials", () => {
  const snapshot = {...EMPTY_SNAPSHOT, team: {language: 'de'}, templates: [{id: 'thanks'}]};

  expect(upgradeTeamSnapshot(snapshot).templates).toEqual([
    {id: 'thanks', language: 'de', materialIds: []},
  ]);
});
