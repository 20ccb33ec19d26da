import {screen, within} from '@testing-library/react-native';
import {pressControl} from '../../../../app/testing/userActions';
import {withLead} from '../../../../components';
import {ROUTES} from '../../../../navigation/routes';
import {
  buildSignature,
  CONSENT_SETTINGS,
  EMAIL_PURPOSE,
  PHONE_PURPOSE,
} from '../../testing/consentFactories';
import {renderConversation, renderLeadScreen} from '../../testing/renderLeadScreen';
import ConsentStatusCard from './ConsentStatusCard';

const ADDRESS = 'alex@probe.example';

const renderLead = lead =>
  renderLeadScreen(withLead(ConsentStatusCard), {
    lead: {email: ADDRESS, ...lead},
    snapshot: {team: CONSENT_SETTINGS},
  });
const getCard = () => screen.getByLabelText('Consent status');
const listStatuses = () =>
  within(getCard())
    .getAllByText(/^(Signed|Not asked|Declined|Awaiting confirmation|Granted|Withdrawn)$/)
    .map(element => element.props.children);

async function recordWithdrawal(label) {
  await pressControl('Record a withdrawal');
  await pressControl(label, 'checkbox');
  await pressControl('Record withdrawal');
}

test('is absent before the visitor has been asked', async () => {
  await renderLead({});
  expect(screen.queryByLabelText('Consent status')).toBeNull();
});

test('shows one status for the text and for each purpose', async () => {
  await renderLead({attachments: [buildSignature([EMAIL_PURPOSE])]});
  expect(listStatuses()).toEqual(['Signed', 'Granted', 'Declined']);
});

test('shows a refusal whose signature is deleted', async () => {
  const {id, createdBy, createdAt} = buildSignature([]);
  await renderLead({consentRefusals: [{id, purposeIds: [PHONE_PURPOSE.id], createdBy, createdAt}]});
  expect(listStatuses()).toEqual(['Not asked', 'Declined']);
});

test("says before a signature's deletion that its refusal stays", async () => {
  const attachments = [buildSignature([EMAIL_PURPOSE])];
  await renderConversation({lead: {attachments}, snapshot: {team: CONSENT_SETTINGS}});
  await pressControl('Delete signature');
  expect(screen.getByText(/empty boxes stay declined/)).toBeOnTheScreen();
});

describe('a withdrawal', () => {
  const attachments = [buildSignature([EMAIL_PURPOSE, PHONE_PURPOSE])];

  test('of one purpose leaves the others', async () => {
    await renderLead({attachments});
    await recordWithdrawal('Phone');
    expect(listStatuses()).toEqual(['Signed', 'Granted', 'Withdrawn']);
  });

  test('of the whole consent covers every purpose', async () => {
    await renderLead({attachments});
    await recordWithdrawal('The whole consent');
    expect(listStatuses()).toEqual(['Withdrawn', 'Withdrawn', 'Withdrawn']);
  });

  test('keeps the proof on the screen', async () => {
    await renderConversation({lead: {attachments}, snapshot: {team: CONSENT_SETTINGS}});
    await recordWithdrawal('The whole consent');
    expect(screen.getByLabelText('Ticked: Acme may call me')).toBeOnTheScreen();
  });

  test('needs a choice', async () => {
    await renderLead({attachments});
    await pressControl('Record a withdrawal');
    expect(screen.getByRole('button', {name: 'Record withdrawal'})).toBeDisabled();
  });
});

describe('a pending double opt-in', () => {
  const signature = buildSignature([EMAIL_PURPOSE], {isDoubleOptIn: true});
  const mail = {
    id: 'mail',
    status: 'sent',
    toEmail: ADDRESS,
    sentBy: signature.createdBy,
    createdAt: signature.createdAt,
  };

  test('leads to Send material while no mail has carried the link', async () => {
    const {getCurrentRoute} = await renderLead({attachments: [signature], sentMails: [mail]});
    await pressControl(/^Send an email/);
    expect(getCurrentRoute().name).toBe(ROUTES.SEND_MATERIAL);
  });

  test('says when a mail has carried the link', async () => {
    const sentMails = [{...mail, optInSignatureId: signature.id}];
    await renderLead({attachments: [signature], sentMails});
    expect(screen.getByText('The confirmation link has been emailed.')).toBeOnTheScreen();
  });
});
