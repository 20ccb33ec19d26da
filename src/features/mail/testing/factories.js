import {v4 as createUuid} from 'uuid';
import {CURRENT_MEMBER} from '../../../app/testing/factories';

export function buildTemplate(overrides) {
  return {
    id: createUuid(),
    name: 'Thank you',
    subject: 'Good to meet you, {{firstName}}',
    body: 'Hello {{firstName}},\n{{senderName}}',
    language: 'en',
    materialIds: [],
    ...overrides,
  };
}

export function buildMail(overrides) {
  return {
    id: createUuid(),
    templateId: createUuid(),
    templateName: 'Thank you',
    materialIds: [],
    toEmail: 'alex@probe.example',
    subject: 'Good to meet you',
    body: 'Hello',
    status: 'sent',
    error: null,
    providerId: null,
    sentAt: null,
    sentBy: CURRENT_MEMBER.id,
    createdAt: '2027-04-19T09:00:00.000Z',
    ...overrides,
  };
}
