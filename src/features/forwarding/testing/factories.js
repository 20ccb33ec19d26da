import {v4 as createUuid} from 'uuid';
import {CURRENT_MEMBER} from '../../../app/testing/factories';

export function buildRecipient(overrides) {
  return {
    id: createUuid(),
    name: 'Kim Vertrieb',
    email: 'kim@acme.example',
    status: 'confirmed',
    ...overrides,
  };
}

export function buildForward(recipient, overrides) {
  return {
    id: createUuid(),
    recipientId: recipient.id,
    recipientName: recipient.name,
    toEmail: recipient.email,
    message: '',
    status: 'sent',
    error: null,
    providerId: null,
    sentAt: null,
    sentBy: CURRENT_MEMBER.id,
    createdAt: '2027-04-19T09:00:00.000Z',
    ...overrides,
  };
}
