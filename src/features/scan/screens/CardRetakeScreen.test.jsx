import {buildScan} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {selectLeadById} from '../../../sync';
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

test('adds the back of the card and keeps the front as the card', async () => {
  const {getState} = await renderRetake();

  await pressControl('Back', 'tab');
  await pressControl('Take photo');

  expect(selectLeadById(getState(), scan.id)).toMatchObject({
    cardImageId: scan.cardImageId,
    attachments: [{kind: 'photo', ocrStatus: 'pending'}],
  });
});

test('returns to the previous screen after the photo', async () => {
  const {getCurrentRoute} = await renderRetake();

  await pressControl('Take photo');

  expect(getCurrentRoute().name).toBe('Previous');
});
