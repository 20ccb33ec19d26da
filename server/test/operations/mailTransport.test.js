import {expect, test, vi} from 'vitest';
import {smtpListener} from '../support/smtp.js';

vi.mock('../../src/config/index.js', async importOriginal => {
  const {config} = await importOriginal();
  return {config: {...config, isSmtpTlsRequired: true}};
});
const {mailTransport} = await import('../../src/services/mailTransport.js');

test('sends nothing to a server without STARTTLS when TLS is required', async () => {
  const mail = {from: 'mail@fairjot.example', to: 'alex@probe.example', text: 'Hello'};

  await expect(mailTransport.sendMail(mail)).rejects.toMatchObject({code: 'ETLS'});

  expect(smtpListener.messages).toEqual([]);
});
