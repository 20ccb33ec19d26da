import path from 'node:path';
import Joi from 'joi';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const MIN_DISTINCT_SECRET_BYTES = 12;

const masterKeySchema = Joi.string()
  .pattern(/^[A-Za-z0-9+/]{43}=$/)
  .required()
  .messages({'string.pattern.base': '{{#label}} must be 32 bytes in base64'});

const environmentSchema = Joi.object({
  // Production is the default, so that an unset variable cannot disable the production checks.
  NODE_ENV: Joi.string().valid('production', 'development', 'test').default('production'),
  HOST: Joi.string().hostname().default('127.0.0.1'),
  PORT: Joi.number().port().default(4000),
  PUBLIC_URL: Joi.string()
    .uri({scheme: ['http', 'https']})
    .required(),
  TRUSTED_PROXY: Joi.string().default('loopback'),
  CORS_ORIGIN: Joi.string().empty(''),
  DATABASE_URL: Joi.string()
    .uri({scheme: ['postgres', 'postgresql']})
    .required(),
  DATABASE_POOL_SIZE: Joi.number().integer().min(2).default(10),
  MEDIA_DIRECTORY: Joi.string().required(),
  TEAM_STORAGE_LIMIT_MB: Joi.number().integer().min(1).default(10_240),
  MASTER_KEY: masterKeySchema,
  TOKEN_SECRET: Joi.string().min(32).required(),
  SMTP_URL: Joi.string()
    .uri({scheme: ['smtp', 'smtps']})
    .required(),
  MAIL_FROM: Joi.string().email({tlds: false, minDomainSegments: 1}).required(),
  TEAM_CREATION: Joi.string().valid('open', 'closed').default('open'),
  DAILY_TEAM_LIMIT: Joi.number().integer().min(1).default(5),
  DAILY_MAIL_LIMIT: Joi.number().integer().min(1).default(500),
  UNCONFIRMED_MAIL_LIMIT: Joi.number().integer().min(0).default(25),
  LOG_LEVEL: Joi.string()
    .valid('fatal', 'error', 'warn', 'info', 'debug', 'silent')
    .default('info'),
});

function isLoopbackUrl(url) {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

function isWeakSecret(secretBytes) {
  return new Set(secretBytes).size < MIN_DISTINCT_SECRET_BYTES;
}

function describeWeakSecret(name) {
  return `"${name}" must be random; generate it with: openssl rand -base64 32`;
}

function findProductionProblems(variables) {
  const problems = [];
  if (isWeakSecret(Buffer.from(variables.MASTER_KEY, 'base64'))) {
    problems.push(describeWeakSecret('MASTER_KEY'));
  }
  if (isWeakSecret(Buffer.from(variables.TOKEN_SECRET))) {
    problems.push(describeWeakSecret('TOKEN_SECRET'));
  }
  if (!variables.PUBLIC_URL.startsWith('https:') && !isLoopbackUrl(variables.PUBLIC_URL)) {
    problems.push('"PUBLIC_URL" must use https unless its host is local');
  }
  const sslMode = new URL(variables.DATABASE_URL).searchParams.get('sslmode');
  if (sslMode !== 'verify-full' && !isLoopbackUrl(variables.DATABASE_URL)) {
    problems.push('"DATABASE_URL" must set sslmode=verify-full unless its host is local');
  }
  return problems;
}

function createConfigError(problems) {
  return new Error(`Invalid configuration:\n- ${problems.join('\n- ')}`);
}

/** Validates the environment variables. Error messages name variables, never their values. */
export function parseConfig(environment) {
  const {value: variables, error} = environmentSchema.validate(environment, {
    abortEarly: false,
    stripUnknown: true,
  });
  if (error) {
    throw createConfigError(error.details.map(detail => detail.message));
  }
  const isProduction = variables.NODE_ENV === 'production';
  const problems = isProduction ? findProductionProblems(variables) : [];
  if (problems.length > 0) {
    throw createConfigError(problems);
  }

  return Object.freeze({
    isProduction,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    trustedProxy: variables.TRUSTED_PROXY,
    corsOrigins: variables.CORS_ORIGIN?.split(',').map(origin => origin.trim()) ?? [],
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    teamStorageLimitBytes: variables.TEAM_STORAGE_LIMIT_MB * 1024 * 1024,
    masterKey: Buffer.from(variables.MASTER_KEY, 'base64'),
    tokenSecret: variables.TOKEN_SECRET,
    smtpUrl: variables.SMTP_URL,
    isSmtpTlsRequired: isProduction && !isLoopbackUrl(variables.SMTP_URL),
    mailFrom: variables.MAIL_FROM,
    isTeamCreationOpen: variables.TEAM_CREATION === 'open',
    dailyTeamLimit: variables.DAILY_TEAM_LIMIT,
    dailyMailLimit: variables.DAILY_MAIL_LIMIT,
    unconfirmedMailLimit: variables.UNCONFIRMED_MAIL_LIMIT,
    logLevel: variables.LOG_LEVEL,
  });
}

/** Returns the key that a rotation changes to. It must pass the checks of a later start. */
export function parseNewMasterKey({NEW_MASTER_KEY}) {
  const {error} = masterKeySchema.label('NEW_MASTER_KEY').validate(NEW_MASTER_KEY);
  if (error) {
    throw createConfigError([error.message]);
  }
  const newMasterKey = Buffer.from(NEW_MASTER_KEY, 'base64');
  if (isWeakSecret(newMasterKey)) {
    throw createConfigError([describeWeakSecret('NEW_MASTER_KEY')]);
  }
  return newMasterKey;
}
