// Gives each test file its own database, media directory and SMTP listener. This runs before the
// file imports src/config, which reads the environment once.
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeEach, inject} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from './databases.js';
import {smtpListener} from './smtp.js';

const database = await createTemporaryDatabase(inject('templateDatabaseName'));
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'fairjot-test-'));

Object.assign(process.env, {
  NODE_ENV: 'test',
  DATABASE_URL: database.url,
  MEDIA_DIRECTORY: mediaDirectory,
  PUBLIC_URL: 'https://api.fairjot.example',
  MASTER_KEY: randomBytes(32).toString('base64'),
  TOKEN_SECRET: randomBytes(32).toString('base64'),
  SMTP_URL: await smtpListener.start(),
  MAIL_FROM: 'mail@fairjot.example',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
});

beforeEach(() => smtpListener.reset());

afterAll(async () => {
  const {sequelize} = await import('../../src/config/database.js');
  await sequelize.close();
  await smtpListener.stop();
  await dropDatabase(database.name);
  await rm(mediaDirectory, {recursive: true, force: true});
});
