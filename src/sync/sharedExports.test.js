import {createTombstone} from '@fairjot/domain';
import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();

async function startDeviceWithLead() {
  const device = await harness.startDevice();
  const deleteSharedFiles = jest.spyOn(device.platform.share, 'deleteSharedFiles');
  const leadId = await device.createLead();
  await device.synchronize();
  return {device, leadId, deleteSharedFiles};
}

test('deletes the shared exports when another device has erased a lead', async () => {
  const {device, leadId, deleteSharedFiles} = await startDeviceWithLead();
  const {leadsById, writeLead} = harness.api.state;
  writeLead(createTombstone(leadsById.get(leadId)));

  await device.synchronize();

  expect(deleteSharedFiles).toHaveBeenCalled();
});

test('keeps the shared exports while no lead is erased', async () => {
  const {deleteSharedFiles} = await startDeviceWithLead();

  expect(deleteSharedFiles).not.toHaveBeenCalled();
});
