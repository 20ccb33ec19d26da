import {renderScreen} from '../../../app/testing/renderScreen';
import {selectLeadById} from '../../../sync';
import {buildScan, pressControl} from '../../leads/testing/leadScreenHelpers';
import CardRetakeScreen from './CardRetakeScreen';

const scan = buildScan({ocrStatus: 'failed', ocrError: 'CARD_UNREADABLE'});
const renderRetake = () =>
  renderScreen(CardRetakeScreen, {leads: [scan], params: {leadId: scan.id}});

test('replaces the card and has it read again', async () => {
  const {getState} = await renderRetake();

  await pressControl('Take photo');

  const lead = selectLeadById(getState(), scan.id);
  expect(lead.cardImageId).not.toBe(scan.cardImageId);
  expect(lead.ocrStatus).toBe('pending');
});

test('returns to the previous screen after the photo', async () => {
  const {getCurrentRoute} = await renderRetake();

  await pressControl('Take photo');

  expect(getCurrentRoute().name).toBe('Previous');
});
