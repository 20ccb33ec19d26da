import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';
import {parseConfig} from '../../src/config/parseConfig.js';

function buildEnvironment(variables) {
  return {
    PUBLIC_URL: 'https://api.fairjot.example',
    DATABASE_URL: 'postgres://fairjot:secret@db.fairjot.example/fairjot?sslmode=verify-full',
    MEDIA_DIRECTORY: '/var/lib/fairjot',
    MASTER_KEY: randomBytes(32).toString('base64'),
    TOKEN_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: 'smtp://mail.fairjot.example:587',
    MAIL_FROM: 'mail@fairjot.example',
    ...variables,
  };
}

test('defaults to production', () => {
  expect(parseConfig(buildEnvironment()).isProduction).toBe(true);
});

test.each([
  ['MASTER_KEY', undefined],
  ['MASTER_KEY', 'change-me'],
  ['MASTER_KEY', Buffer.alloc(32).toString('base64')],
  ['TOKEN_SECRET', undefined],
  ['TOKEN_SECRET', 'change-me'.repeat(4)],
  ['PUBLIC_URL', 'http://api.fairjot.example'],
  ['DATABASE_URL', 'postgres://db.fairjot.example/fairjot'],
  ['DATABASE_URL', 'postgres://db.fairjot.example/fairjot?sslmode=no-verify'],
  ['DAILY_MAIL_LIMIT', 'many'],
])('refuses %s=%s in production', (name, value) => {
  expect(() => parseConfig(buildEnvironment({[name]: value}))).toThrow(name);
});

test('accepts a local database without TLS', () => {
  const DATABASE_URL = 'postgres://fairjot@127.0.0.1/fairjot';

  expect(parseConfig(buildEnvironment({DATABASE_URL})).databaseUrl).toBe(DATABASE_URL);
});

test.each([
  ['smtp://mail.fairjot.example:587', true],
  ['smtp://localhost:25', false],
])('sets whether %s requires TLS to %s', (SMTP_URL, isRequired) => {
  expect(parseConfig(buildEnvironment({SMTP_URL})).isSmtpTlsRequired).toBe(isRequired);
});

test('keeps an invalid secret out of the error message', () => {
  const parseWithInvalidKey = () =>
    parseConfig(buildEnvironment({MASTER_KEY: 'almost-the-real-key'}));

  expect(parseWithInvalidKey).toThrow(
    /^Invalid configuration:\n- "MASTER_KEY" must be 32 bytes in base64$/,
  );
});
