import {screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {buildTemplate} from '../testing/factories';
import SendMaterialScreen from './SendMaterialScreen';

const SIGNED_AT = '2020-04-20T10:00:00.000Z';

function buildSignature(isTicked) {
  const purposes = [{id: 'email', channel: 'email', name: 'Email', text: 'Email me', isTicked}];
  return {id: 'signature', kind: 'signature', signedAt: SIGNED_AT, purposes, isDoubleOptIn: true};
}

function renderComposer(overrides) {
  const lead = buildLead({email: 'alex@probe.example', ...overrides});
  const snapshot = buildSnapshot({templates: [buildTemplate()]});
  return renderScreen(SendMaterialScreen, {params: {leadId: lead.id}, leads: [lead], snapshot});
}

test('sends material to a visitor who has declined the email purpose', async () => {
  await renderComposer({attachments: [buildSignature(false)]});
  expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled();
});

test('previews the confirmation link of a pending double opt-in', async () => {
  await renderComposer({attachments: [buildSignature(true)]});
  expect(screen.getByText('Confirm consent')).toBeOnTheScreen();
});

test('says that a pending double opt-in depends on this mail', async () => {
  await renderComposer({attachments: [buildSignature(true)]});
  expect(screen.getByText(/^Without an email, your visitor gets no link/)).toBeOnTheScreen();
});

test('warns that the consent has been withdrawn', async () => {
  const consentWithdrawals = [
    {purposeIds: null, signatureIds: [], createdBy: null, createdAt: SIGNED_AT},
  ];
  await renderComposer({consentWithdrawals});
  expect(screen.getByText(/has withdrawn their consent/)).toBeOnTheScreen();
});
