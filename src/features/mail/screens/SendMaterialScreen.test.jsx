import {findUnresolvedMailFailure, LIMITS} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {
  buildLead,
  buildMaterial,
  buildOptOuts,
  buildSnapshot,
  COLLEAGUE,
} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById, selectOutboxItems} from '../../../sync';
import {buildMail, buildTemplate} from '../testing/factories';
import SendMaterialScreen from './SendMaterialScreen';

const EMAIL = 'alex@probe.example';
const templates = [buildTemplate(), buildTemplate({name: 'Prices', subject: 'Our prices'})];
const materials = [buildMaterial({kind: 'document'}), buildMaterial()];

function renderComposer({
  lead = buildLead({email: EMAIL}),
  otherLeads = [],
  mailId,
  ...options
} = {}) {
  return renderScreen(SendMaterialScreen, {
    params: {leadId: lead.id, mailId},
    leads: [lead, ...otherLeads],
    snapshot: buildSnapshot({templates, materials}),
    ...options,
  });
}

const getSendButton = () => screen.getByRole('button', {name: 'Send'});

test('queues the previewed mail while offline', async () => {
  const {getState} = await renderComposer({isOnline: false});
  await pressControl('Price list', 'checkbox');

  await pressControl('Send');

  expect(selectOutboxItems(getState()).map(item => item.operation.payload)).toEqual([
    {
      mailId: expect.any(String),
      templateId: templates[0].id,
      templateName: 'Thank you',
      materialIds: [materials[0].id],
      toEmail: EMAIL,
      subject: 'Good to meet you, Alex',
      body: 'Hello Alex,\nLena Fischer',
      language: 'en',
      personalSentence: '',
      senderDetails: [],
      hasSenderCard: false,
    },
  ]);
});

test('previews the merged fields without a gap for a missing name', async () => {
  await renderComposer({lead: buildLead({email: EMAIL, firstName: ''})});

  expect(screen.getByText('Hello,\nLena Fischer')).toBeOnTheScreen();
});

test("uses the team's name when the subject merges to nothing", async () => {
  const snapshot = buildSnapshot({templates: [buildTemplate({subject: '{{company}}'})]});
  const lead = buildLead({email: EMAIL, company: ''});
  const {getState} = await renderComposer({lead, snapshot, isOnline: false});

  await pressControl('Send');

  expect(selectOutboxItems(getState())[0].operation.payload.subject).toBe(snapshot.team.name);
});

test('does not send a stored template with a broken placeholder', async () => {
  const template = buildTemplate({body: 'Dear {{firstName},'});

  await renderComposer({snapshot: buildSnapshot({templates: [template]})});

  expect(screen.getByText(/broken placeholder {{firstName}/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

describe('when the chosen template is deleted', () => {
  beforeEach(async () => {
    const {session} = await renderComposer();
    await act(() => session.saveTeamChange({data: buildSnapshot({templates: [templates[1]]})}));
  });

  test('says so instead of choosing another one', () => {
    expect(screen.getByText(/template was deleted/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('sends once the member has chosen another one', async () => {
    await pressControl('Prices', 'radio');

    expect(getSendButton()).toBeEnabled();
  });
});

test('opens with the selection of the last mail', async () => {
  const {platform} = await renderComposer();
  await pressControl('Prices', 'radio');
  await pressControl('Book a demo', 'checkbox');
  await pressControl('Send');
  screen.unmount();

  await renderComposer({platform});

  expect(screen.getByRole('radio', {name: 'Prices'})).toBeChecked();
  expect(screen.getByRole('checkbox', {name: 'Book a demo'})).toBeChecked();
});

test('opens a resend with the materials that still exist', async () => {
  const mail = buildMail({materialIds: [materials[0].id, buildMaterial().id]});

  await renderComposer({lead: buildLead({email: EMAIL, sentMails: [mail]}), mailId: mail.id});

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('a resend with another template resolves the failure', async () => {
  const mail = buildMail({status: 'failed', error: 'MATERIAL_REMOVED'});
  const lead = buildLead({email: EMAIL, sentMails: [mail]});
  const {getState} = await renderComposer({lead, mailId: mail.id});
  await pressControl('Prices', 'radio');

  await pressControl('Send');

  expect(findUnresolvedMailFailure(selectLeadById(getState(), lead.id))).toBeNull();
});

test('allows no material beyond the limit', async () => {
  const links = Array.from({length: LIMITS.materialsPerMail}, () => buildMaterial());
  const mail = buildMail({materialIds: links.map(link => link.id)});

  await renderComposer({
    lead: buildLead({email: EMAIL, sentMails: [mail]}),
    mailId: mail.id,
    snapshot: buildSnapshot({templates, materials: [...links, materials[0]]}),
  });

  expect(screen.getByRole('checkbox', {name: 'Price list'})).toBeDisabled();
});

test('disables Send when there is no address', async () => {
  await renderComposer({lead: buildLead()});

  expect(getSendButton()).toBeDisabled();
});

test('opens the email field when there is no address', async () => {
  const lead = buildLead();
  const {getCurrentRoute} = await renderComposer({lead});

  await pressControl('Add an email address');

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.LEAD_EDIT,
    params: {leadId: lead.id, focusField: 'email'},
  });
});

test('names the colleague who mailed the address through another lead', async () => {
  const mail = buildMail({sentBy: COLLEAGUE.id, toEmail: 'ALEX@probe.example'});

  await renderComposer({otherLeads: [buildLead({sentMails: [mail]})]});

  expect(screen.getByText(/^Tom Berger already emailed this address/)).toBeOnTheScreen();
});

test('does not count a failed mail as an earlier one', async () => {
  const mail = buildMail({status: 'failed', error: 'MAIL_REFUSED'});

  await renderComposer({lead: buildLead({email: EMAIL, sentMails: [mail]})});

  expect(screen.queryByText(/already emailed/)).not.toBeOnTheScreen();
});

test('disables Send with the reason for an address that has opted out, offline too', async () => {
  const snapshot = buildSnapshot({templates, optOuts: buildOptOuts([EMAIL])});

  await renderComposer({snapshot, isOnline: false});

  expect(screen.getByText(/has unsubscribed/)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('stays open and says so when the storage is full', async () => {
  const {platform} = await renderComposer();
  platform.controls.setStorageWriteError(new Error('Disk full'));

  await pressControl('Send');

  expect(screen.getByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
});

test('tells a member whom to ask when there is no template', async () => {
  await renderComposer({snapshot: buildSnapshot({role: 'member'})});

  expect(screen.getByText(/Ask a team admin/)).toBeOnTheScreen();
});
