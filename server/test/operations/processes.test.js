import {once} from 'node:events';
import {request} from 'node:http';
import supertest from 'supertest';
import {describe, expect, test} from 'vitest';
import {enqueueJob} from '../../src/services/jobQueue.js';
import {createTeam, PASSWORD} from '../support/factories.js';
import {runScript, startApiProcess, startScript} from '../support/processes.js';
import {smtpListener} from '../support/smtp.js';

describe('API process', () => {
  test('refuses to start in production with a weak secret', async () => {
    const environment = {NODE_ENV: 'production', TOKEN_SECRET: 'x'.repeat(32)};

    await expect(runScript('server.js', environment)).rejects.toThrow('"TOKEN_SECRET" must be');
  });

  test('finishes a request in progress before it exits on SIGTERM', async () => {
    const {admin} = await createTeam();
    const api = await startApiProcess();
    const loginRequest = request(`${api.origin}/api/v1/auth/login?formatVersion=2`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', Expect: '100-continue'},
    });
    await once(loginRequest, 'continue');

    const exitCodePromise = api.stop();
    await api.waitForLog('Shutting down');
    loginRequest.end(JSON.stringify({email: admin.email, password: PASSWORD}));
    const [response] = await once(loginRequest, 'response');

    expect([response.resume().statusCode, await exitCodePromise]).toEqual([200, 0]);
  });

  test('logs a request by id and route, without its token or query', async () => {
    const {admin} = await createTeam();
    const api = await startApiProcess();
    const entryPromise = api.waitForLog('request completed');

    const response = await supertest(api.origin)
      .get('/api/v1/health?signature=secret')
      .auth(admin.accessToken, {type: 'bearer'});

    const {req, res} = await entryPromise;
    expect({req, res}).toEqual({
      req: {id: response.get('X-Request-Id'), method: 'GET'},
      res: {statusCode: 200, route: '/health'},
    });
  });
});

describe('worker process', () => {
  async function enqueueResetMail() {
    const {admin} = await createTeam();
    await enqueueJob('sendPasswordResetCode', {memberId: admin.id, language: 'en'});
  }

  test('finishes a job in progress before it exits on SIGTERM', async () => {
    const worker = startScript(['worker.js', 'accounts']);
    smtpListener.onRecipient = async () => {
      worker.stop();
      await worker.waitForLog('Shutting down');
    };

    await enqueueResetMail();

    await expect.poll(() => worker.logLines.join()).toContain('Completed task');
    expect(await worker.stop()).toBe(0);
  });

  test('restarts a job group whose process was killed', async () => {
    const worker = startScript(['worker.js', 'accounts']);
    const {pid} = await worker.waitForLog('Worker connected');

    process.kill(pid, 'SIGKILL');
    await worker.waitForLog('restarting');
    await enqueueResetMail();

    await expect.poll(() => smtpListener.messages).toHaveLength(1);
  });
});
