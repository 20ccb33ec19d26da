// Runs the mail job group as its own process in production mode, since Node reads
// NODE_EXTRA_CA_CERTS only at start-up.
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {SMTPServer} from 'smtp-server';
import {afterAll, afterEach, expect, onTestFinished, test} from 'vitest';
import {failPendingMails} from '../../src/services/mail/mailRecovery.js';
import {createTeam} from '../support/factories.js';
import {queueMail} from '../support/mail.js';
import {startScript} from '../support/processes.js';

const LOCAL_HOST = '127.0.0.1';
// A loopback address on Linux, which the configuration does not count as local.
const REMOTE_HOST = '127.0.0.2';
const PROTOCOLS = [
  ['STARTTLS', 'smtp'],
  ['implicit TLS', 'smtps'],
];

const directoryPath = await mkdtemp(path.join(tmpdir(), 'fairjot-tls-'));
afterAll(() => rm(directoryPath, {recursive: true}));
afterEach(() => failPendingMails());

async function createCertificate(name, options = '') {
  const command = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2
    -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${options}`;
  execFileSync('openssl', command.trim().split(/\s+/), {cwd: directoryPath, stdio: 'pipe'});
  return {
    key: await readFile(path.join(directoryPath, `${name}.key`)),
    cert: await readFile(path.join(directoryPath, `${name}.pem`)),
  };
}

await createCertificate('ca');
const SIGNED_CERTIFICATE = await createCertificate(
  'signed',
  `-CA ca.pem -CAkey ca.key -addext subjectAltName=IP:${REMOTE_HOST}`,
);
const SELF_SIGNED_CERTIFICATE = await createCertificate('self-signed');

/** `sessions` receives the SMTP session of each accepted mail. */
async function startSmtpServer({scheme, host, certificate}) {
  const sessions = [];
  const server = new SMTPServer({
    ...certificate,
    secure: scheme === 'smtps',
    disabledCommands: ['AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      sessions.push({isSecure: session.secure});
      stream.on('end', callback).resume();
    },
  });
  // A client that rejects the certificate resets the connection.
  server.on('error', () => {});
  await once(server.listen(0, host), 'listening');
  const stop = () => new Promise(resolve => server.close(resolve));
  onTestFinished(stop);
  return {url: `${scheme}://${host}:${server.server.address().port}`, sessions, stop};
}

async function startDelivery({url}) {
  const {admin, event} = await createTeam();
  const {getMail} = await queueMail(admin, event);
  const worker = startScript(['worker.js', 'mail'], {
    NODE_ENV: 'production',
    SMTP_URL: url,
    NODE_EXTRA_CA_CERTS: path.join(directoryPath, 'ca.pem'),
  });
  return {getMail, worker};
}

test.each(
  PROTOCOLS.flatMap(([protocol, scheme]) => [
    [protocol, 'a remote host with a private CA', scheme, REMOTE_HOST, SIGNED_CERTIFICATE],
    [protocol, 'a self-signed local host', scheme, LOCAL_HOST, SELF_SIGNED_CERTIFICATE],
  ]),
)('delivers over %s to %s', async (_protocol, _name, scheme, host, certificate) => {
  const server = await startSmtpServer({scheme, host, certificate});

  const {getMail} = await startDelivery(server);

  await expect.poll(getMail).toMatchObject({status: 'sent'});
  expect(server.sessions).toEqual([{isSecure: true}]);
});

test.each(PROTOCOLS)(
  "logs a remote host's self-signed certificate over %s, and sends nothing",
  async (_protocol, scheme) => {
    const certificate = SELF_SIGNED_CERTIFICATE;
    const server = await startSmtpServer({scheme, host: REMOTE_HOST, certificate});

    const {worker} = await startDelivery(server);

    const {reason} = await worker.waitForLog('SMTP attempt failed');
    expect(reason).toMatch(/self-signed certificate/);
    expect(server.sessions).toEqual([]);
  },
);

test('logs a server that is down as a refused connection', async () => {
  const server = await startSmtpServer({
    scheme: 'smtp',
    host: LOCAL_HOST,
    certificate: SIGNED_CERTIFICATE,
  });
  await server.stop();

  const {worker} = await startDelivery(server);

  expect((await worker.waitForLog('SMTP attempt failed')).reason).toMatch(/ECONNREFUSED/);
});
