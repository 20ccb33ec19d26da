import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead, buildSnapshot} from '../../app/testing/factories';
import {renderScreen} from '../../app/testing/renderScreen';
import {SyncBanner} from '.';

const LEAD = buildLead();
const MESSAGE = /^Your team’s storage is full/;

function renderBanner(role) {
  const snapshot = buildSnapshot({role, team: {isStorageFull: true}});
  return renderScreen(SyncBanner, {snapshot, leads: [LEAD]});
}

test('tells the admin that the storage is full', async () => {
  await renderBanner('admin');
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('does not tell a member without waiting files', async () => {
  await renderBanner('member');
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('tells a member whose photo waits', async () => {
  const {session, platform} = await renderBanner('member');
  const file = {uri: platform.controls.createTemporaryFile(), mimeType: 'image/jpeg'};
  const payload = {attachmentId: createUuid(), kind: 'photo'};
  await act(() => session.saveChanges([{op: 'attachment.add', leadId: LEAD.id, payload, file}]));
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
