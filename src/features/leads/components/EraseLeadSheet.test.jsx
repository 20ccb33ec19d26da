import {createTombstone} from '@fairjot/domain';
import {act} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead} from '../../../app/testing/factories';
import {receiveLead} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {withLead} from '../../../components';
import EraseLeadSheet from './EraseLeadSheet';

const lead = buildLead({email: ''});
const survivor = buildLead({email: ''});
const ErasureScreen = withLead(props => <EraseLeadSheet isOpen lead={props.lead} />);

function renderSheet() {
  return renderScreen(ErasureScreen, {params: {leadId: lead.id}, leads: [lead, survivor]});
}

test('does not erase the survivor of a merge that arrives while it is open', async () => {
  const {http, session} = await renderSheet();
  await receiveLead(session, {...createTombstone(lead), mergedIntoId: survivor.id});

  await pressControl('Erase for good');

  expect(http.requests.at(-1).url).toBe(`/leads/${lead.id}/erasure`);
});

test('syncs an unsent withdrawal first', async () => {
  const {session} = await renderSheet();
  const payload = {withdrawalId: createUuid(), purposeIds: null, signatureIds: []};
  await act(() => session.saveChanges([{op: 'consent.withdraw', leadId: lead.id, payload}]));
  const syncNow = jest.spyOn(session, 'syncNow').mockResolvedValue(true);

  await pressControl('Erase for good');

  expect(syncNow).toHaveBeenCalled();
});
