import {createTombstone} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {buildLead} from '../../../app/testing/factories';
import {receiveLead} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {Button} from '../../../design-system';
import {useLeadActions} from './useLeadActions';

const [lead, otherLead] = [buildLead(), buildLead()];

function DeletionScreen() {
  const {deleteLead} = useLeadActions();
  return [lead, otherLead].map(item => (
    <Button key={item.id} label={item.id} onPress={() => deleteLead(item)} />
  ));
}

async function deleteLeads(leads) {
  const {session} = await renderScreen(DeletionScreen, {leads});
  for (const {id} of leads) {
    await pressControl(id);
  }
  return session;
}

test('offers no Undo once the deleted lead is erased', async () => {
  const session = await deleteLeads([lead]);

  await receiveLead(session, createTombstone(lead));

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('keeps the Undo of a later deletion when an earlier lead is erased', async () => {
  const session = await deleteLeads([lead, otherLead]);

  await receiveLead(session, createTombstone(lead));

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});
