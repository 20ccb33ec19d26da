import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();

/** Saves a lead in the event that no device has selected. */
async function createLeadInOtherEvent(device, assigneeIndex) {
  const {events, members} = harness.api.state.snapshot;
  const fields = {lastName: 'Probe', nextStep: 'Call', assigneeId: members[assigneeIndex].id};
  const leadId = await device.createLead(fields, {eventId: events[1].id});
  await device.synchronize();
  return leadId;
}

test('pulls an unselected event in which the member has a follow-up', async () => {
  const leadId = await createLeadInOtherEvent(await harness.startDevice(), 1);

  const assigneeDevice = await harness.startDevice({memberIndex: 1});

  expect(assigneeDevice.getLead(leadId)).toMatchObject({nextStep: 'Call'});
});

test('does not pull an unselected event for a colleague’s follow-up', async () => {
  const leadId = await createLeadInOtherEvent(await harness.startDevice(), 0);

  const otherDevice = await harness.startDevice({memberIndex: 1});

  expect(otherDevice.getLead(leadId)).toBeNull();
});
