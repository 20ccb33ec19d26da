import {screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {buildTemplate} from '../testing/factories';
import BulkMailSheet from './BulkMailSheet';

const EMAIL = 'alex@probe.example';
const SIGNATURE = {
  id: 'signature',
  kind: 'signature',
  createdBy: null,
  signedAt: '2020-04-20T10:00:00.000Z',
};
const WITHDRAWAL = {
  id: 'withdrawal',
  purposeIds: null,
  signatureIds: [],
  createdBy: null,
  createdAt: '2020-04-21T10:00:00.000Z',
};

test.each([
  [EMAIL, true],
  ['kim@probe.example', false],
])('after a withdrawal at another lead with %s, Send is disabled: %s', async (email, disabled) => {
  const lead = buildLead({email: EMAIL, attachments: [SIGNATURE]});
  const otherLead = buildLead({email, consentWithdrawals: [WITHDRAWAL]});

  await renderScreen(() => <BulkMailSheet isOpen leads={[lead]} />, {
    leads: [lead, otherLead],
    snapshot: buildSnapshot({templates: [buildTemplate()]}),
  });

  expect(await screen.findByRole('button', {name: /^Send/, disabled})).toBeOnTheScreen();
});
