import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {
  buildLead,
  buildOptOuts,
  buildSnapshot,
  COLLEAGUE,
  CURRENT_MEMBER,
} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectOutboxItems} from '../../../sync';
import LeadDetailScreen from './LeadDetailScreen';
import LeadEditScreen from './LeadEditScreen';
import LeadsScreen from './LeadsScreen';

const EMAIL = 'alex@probe.example';
const MAIL_CONTENT = {
  templateId: createUuid(),
  templateName: 'Thank you',
  materialIds: [],
  toEmail: EMAIL,
  subject: 'Good to meet you',
  body: 'Hello',
};

function buildLeadWithMail(overrides) {
  const record = {
    id: createUuid(),
    sentBy: CURRENT_MEMBER.id,
    createdAt: '2027-04-19T09:00:00.000Z',
  };
  return buildLead({email: EMAIL, sentMails: [{...MAIL_CONTENT, ...record, ...overrides}]});
}

async function renderLead(Screen, lead, options) {
  const context = await renderScreen(Screen, {
    leads: [lead],
    params: {leadId: lead.id},
    isOnline: false,
    ...options,
  });
  const listOperations = op =>
    selectOutboxItems(context.getState())
      .map(item => item.operation)
      .filter(operation => operation.op === op);
  return {...context, listOperations};
}

describe('an opt-out, offline', () => {
  const snapshot = buildSnapshot({optOuts: buildOptOuts([EMAIL, 'kim@xn--mller-bau-q9a.example'])});
  const renderDetail = overrides =>
    renderLead(LeadDetailScreen, buildLead({email: EMAIL, ...overrides}), {snapshot});

  test.each([EMAIL, 'Alex@Probe.example', 'kim@müller-bau.example'])(
    'marks the lead with %s in the list',
    async email => {
      await renderLead(LeadsScreen, buildLead({email}), {snapshot});

      expect(screen.getByText('Unsubscribed')).toBeOnTheScreen();
    },
  );

  test('does not mark a lead with another address', async () => {
    await renderDetail({email: 'kim@probe.example'});

    expect(screen.queryByText('Unsubscribed')).not.toBeOnTheScreen();
  });

  test('replaces the mark of a signed consent', async () => {
    const signedAt = '2027-04-19T09:00:00.000Z';
    const signature = {id: createUuid(), kind: 'signature', createdAt: signedAt, signedAt};

    await renderDetail({attachments: [signature]});

    expect(await screen.findByText('Unsubscribed')).toBeOnTheScreen();
    expect(screen.queryByText('Consent signed')).not.toBeOnTheScreen();
  });

  test('warns instead of opening the mail app', async () => {
    const {platform} = await renderDetail();

    await pressControl(new RegExp(EMAIL), 'link');

    expect(screen.getByText('This contact has unsubscribed')).toBeOnTheScreen();
    expect(platform.share.openUrl).not.toHaveBeenCalled();
  });

  test('opens the mail app after the warning', async () => {
    const {platform} = await renderDetail();
    await pressControl(new RegExp(EMAIL), 'link');

    await pressControl('Open mail app anyway');

    expect(platform.share.openUrl).toHaveBeenCalledWith(`mailto:${EMAIL}`);
  });
});

describe('a refused mail', () => {
  const refusal = {status: 'failed', error: 'RECIPIENT_REFUSED'};

  test('leads its sender from the list to the lead', async () => {
    const {getCurrentRoute} = await renderLead(LeadsScreen, buildLeadWithMail(refusal));

    await pressControl('Your email to Alex Probe wasn’t sent.');

    expect(getCurrentRoute().name).toBe(ROUTES.LEAD_DETAIL);
  });

  test('marks the lead in the list of a colleague, without a banner', async () => {
    await renderLead(LeadsScreen, buildLeadWithMail({...refusal, sentBy: COLLEAGUE.id}));

    expect(screen.getByRole('button', {name: /Alex Probe/})).toHaveTextContent(/Email failed/);
    expect(screen.queryByText(/^Your email/)).not.toBeOnTheScreen();
  });

  test('shows its sender a toast when the refusal arrives', async () => {
    const lead = buildLeadWithMail({status: 'sending'});
    const {session} = await renderLead(LeadsScreen, lead);

    const sentMails = [{...lead.sentMails[0], ...refusal}];
    await act(() => session.storeLeads([{...lead, sentMails, version: lead.version + 1}]));

    expect(screen.getByText(/problem with one of your emails/)).toBeOnTheScreen();
  });

  test('loses its mark when it is dismissed', async () => {
    await renderLead(LeadDetailScreen, buildLeadWithMail(refusal));
    await pressControl(`The email to ${EMAIL} wasn’t sent.`);

    await pressControl('Remove the mark');

    expect(screen.queryByText('Email failed')).not.toBeOnTheScreen();
  });
});

describe('a mail that is queued offline', () => {
  async function renderWithQueuedMail(Screen) {
    const lead = buildLead({email: EMAIL});
    const context = await renderLead(Screen, lead);
    const payload = {...MAIL_CONTENT, mailId: createUuid()};
    await act(() => context.session.saveChanges([{op: 'mail.send', leadId: lead.id, payload}]));
    const listRecipients = () =>
      context.listOperations('mail.send').map(operation => operation.payload.toEmail);
    return {...context, listRecipients};
  }

  async function saveAddress(email) {
    const context = await renderWithQueuedMail(LeadEditScreen);
    await fillFields({Email: email});
    await pressControl('Save');
    return context;
  }

  test.each([
    ['Send to the new address', ['alexa@probe.example']],
    ['Cancel email', []],
    ['Send to the old address', [EMAIL]],
  ])('follows the choice "%s" after a corrected address', async (choice, expectedRecipients) => {
    const {listRecipients} = await saveAddress('alexa@probe.example');

    await pressControl(choice);

    expect(listRecipients()).toEqual(expectedRecipients);
  });

  test('closes the form after the choice', async () => {
    const {getCurrentRoute} = await saveAddress('alexa@probe.example');

    await pressControl('Send to the new address');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('stays queued when the copy for the new address cannot be stored', async () => {
    const {listRecipients, session} = await saveAddress('alexa@probe.example');
    jest.spyOn(session, 'saveChanges').mockRejectedValue(new Error('No space left on device'));

    await pressControl('Send to the new address');

    expect(listRecipients()).toEqual([EMAIL]);
  });

  test('cannot be sent to a removed address', async () => {
    await saveAddress('');

    expect(screen.getByRole('button', {name: 'Cancel email'})).toBeOnTheScreen();
    expect(screen.queryByText('Send to the new address')).not.toBeOnTheScreen();
  });

  test('is cancelled from the history', async () => {
    const {listRecipients} = await renderWithQueuedMail(LeadDetailScreen);

    await pressControl('Cancel email');

    expect(listRecipients()).toEqual([]);
  });

  test('is also cancelled on the server, whose response may have been lost', async () => {
    const {listOperations} = await renderWithQueuedMail(LeadDetailScreen);

    await pressControl('Cancel email');

    expect(listOperations('mail.cancel')).toHaveLength(1);
  });
});

test('does not call a mail on the server cancelled before the device has synced', async () => {
  await renderLead(LeadDetailScreen, buildLeadWithMail({status: 'queued'}));

  await pressControl('Cancel email');

  expect(screen.getByText(/can still go out/)).toBeOnTheScreen();
});

test('points out a queued mail whose address was changed elsewhere', async () => {
  await renderLead(
    LeadDetailScreen,
    buildLeadWithMail({status: 'queued', toEmail: 'old@probe.example'}),
  );

  expect(screen.getByText('An email is queued for the old address')).toBeOnTheScreen();
});
