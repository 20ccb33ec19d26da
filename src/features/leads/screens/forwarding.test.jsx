import {screen} from '@testing-library/react-native';
import {buildLead, buildOptOuts, buildSnapshot} from '../../../app/testing/factories';
import {listOperations} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import {buildForward, buildRecipient} from '../../forwarding/testing/factories';
import LeadDetailScreen from './LeadDetailScreen';
import LeadsScreen from './LeadsScreen';

const recipient = buildRecipient();
const failedForward = buildForward(recipient, {
  status: 'failed',
  error: 'MAIL_REFUSED',
  message: 'Please call',
});

function renderLead(lead = buildLead(), snapshotParts) {
  const snapshot = buildSnapshot({recipients: [recipient], ...snapshotParts});
  const params = {leadId: lead.id};
  return renderScreen(LeadDetailScreen, {params, leads: [lead], snapshot, isOnline: false});
}

async function chooseMenuAction(name) {
  await pressControl('More actions');
  await pressControl(name);
}

describe('forwarding', () => {
  test('queues the forward while offline', async () => {
    const {getState} = await renderLead();
    await chooseMenuAction('Forward to a colleague');
    await typeText('Message (optional)', 'Please call');

    await pressControl('Forward');

    expect(listOperations(getState())).toMatchObject([
      {op: 'mail.forward', payload: {recipientId: recipient.id, message: 'Please call'}},
    ]);
  });

  test.each([
    ['no recipient', []],
    ['only an unconfirmed recipient', [buildRecipient({status: 'invited'})]],
  ])('is not offered in a team with %s', async (_name, recipients) => {
    await renderLead(buildLead(), {recipients});

    await pressControl('More actions');

    expect(screen.queryByRole('button', {name: /Forward/})).toBeNull();
  });

  test('warns of an earlier forward to the recipient', async () => {
    await renderLead(buildLead({forwards: [buildForward(recipient)]}));

    await chooseMenuAction('Forward to a colleague');

    expect(screen.getByText(/Already forwarded to Kim Vertrieb/)).toBeOnTheScreen();
  });

  test('takes a cancelled forward out of the outbox', async () => {
    const {getState} = await renderLead();
    await chooseMenuAction('Forward to a colleague');
    await pressControl('Forward');

    await pressControl('Cancel email');

    expect(listOperations(getState()).map(({op}) => op)).toEqual(['mail.cancel']);
  });

  test('repeats a failed forward with its message', async () => {
    const {getState} = await renderLead(buildLead({forwards: [failedForward]}));
    await pressControl('Forward again');

    await pressControl('Forward');

    expect(listOperations(getState())).toMatchObject([{payload: {message: 'Please call'}}]);
  });

  test('tells the sender of a failure above the list', async () => {
    await renderScreen(LeadsScreen, {leads: [buildLead({forwards: [failedForward]})]});

    expect(screen.getByText(/^Forwarding Alex .* failed/)).toBeOnTheScreen();
  });
});

describe('sharing a contact', () => {
  async function shareLead(lead, snapshotParts) {
    const {platform} = await renderLead(lead, snapshotParts);
    await chooseMenuAction('Share contact');
    return platform.share.shareTextFile.mock.lastCall[0];
  }

  test('hands a vCard to the share sheet while offline', async () => {
    expect(await shareLead(buildLead({firstName: 'Jörg', lastName: 'Probe'}))).toEqual({
      fileName: 'Jörg Probe.vcf',
      mimeType: 'text/vcard',
      text: expect.stringContaining('FN:Jörg Probe'),
    });
  });

  test('leaves out the notes and the badge code', async () => {
    const notes = [
      {id: 'note', text: 'Marker', authorId: null, createdAt: failedForward.createdAt},
    ];

    const {text} = await shareLead(buildLead({badgeCode: 'Marker', notes}));

    expect(text).not.toContain('Marker');
  });

  test('notes an opt-out', async () => {
    const email = 'alex@probe.example';

    const {text} = await shareLead(buildLead({email}), {optOuts: buildOptOuts([email])});

    expect(text).toContain('Unsubscribed');
  });
});
