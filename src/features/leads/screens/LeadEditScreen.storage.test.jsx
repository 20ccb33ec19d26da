import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildScan, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import LeadEditScreen from './LeadEditScreen';

test('names the full storage at once when it holds back the card', async () => {
  const scan = buildScan();
  const {session, platform} = await renderScreen(LeadEditScreen, {
    snapshot: buildSnapshot({team: {isStorageFull: true}}),
    leads: [scan],
    params: {leadId: scan.id},
  });
  const file = {uri: platform.controls.createTemporaryFile(), mimeType: 'image/jpeg'};
  const payload = {cardImageId: createUuid()};

  await act(() => session.saveChanges([{op: 'cardImage.set', leadId: scan.id, payload, file}]));

  expect(screen.getByText(/^Your team’s storage is full/)).toBeOnTheScreen();
});
