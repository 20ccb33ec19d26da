import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {requestAs} from '../support/api.js';
import {buildEventInput, createTeam} from '../support/factories.js';

const SAVES = [
  ['patch', '/team', {name: 'Acme AG'}],
  ['put', '/criteria', {criteria: [{id: randomUUID(), name: 'Need', weight: 1}]}],
  ['put', '/events/:id', buildEventInput()],
  ['put', '/events/:id/questions', {questions: [{id: randomUUID(), text: 'Fit?', type: 'scale'}]}],
  ['put', '/events/:id/targets', {targets: [{memberId: null, metric: 'leads', goal: 5}]}],
  ['put', '/templates/:id', {name: 'Thanks', subject: 'Thank you', body: 'Hello'}],
  ['put', '/materials/:id', {kind: 'link', title: 'Website', url: 'https://probe.example'}],
];

describe.each(SAVES)('%s %s', (method, path, body) => {
  async function setUpTeam() {
    const {admin, event} = await createTeam();
    const api = requestAs(admin);
    const getSnapshot = async () => (await api.get('/team')).body;
    const {revision} = await getSnapshot();
    const sendSave = () =>
      api[method](path.replace(':id', event.id)).set('Team-Revision', revision).send(body);
    return {api, getSnapshot, sendSave};
  }

  test('accepts one of two simultaneous saves on the same revision', async () => {
    const {sendSave} = await setUpTeam();

    const responses = await Promise.all([sendSave(), sendSave()]);

    const results = responses.map(response => response.body.error?.code ?? 'saved');
    expect(results.sort()).toEqual(['STALE_REVISION', 'saved']);
  });

  test('changes nothing with an outdated revision', async () => {
    const {api, getSnapshot, sendSave} = await setUpTeam();
    const {body: snapshot} = await api.patch('/team').send({mailFooter: 'Acme GmbH'});

    await sendSave();

    expect(await getSnapshot()).toEqual(snapshot);
  });

  test('rejects a save without a revision', async () => {
    const {sendSave} = await setUpTeam();

    expect((await sendSave().unset('Team-Revision')).status).toBe(400);
  });
});
