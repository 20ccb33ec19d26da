import {buildSnapshot} from '../../../app/testing/factories';
import {mockTeamServer} from '../../../app/testing/mockTeamServer';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import MemberFiguresScreen from './MemberFiguresScreen';

test('saves who sees figures per person', async () => {
  const snapshot = buildSnapshot();
  const {http} = await renderScreen(MemberFiguresScreen, {snapshot});
  const {savedBodies} = mockTeamServer(http, snapshot);

  await pressControl('Only admins', 'radio');
  await pressControl('Save');

  expect(savedBodies).toEqual([{memberFiguresAudience: 'admins'}]);
});
