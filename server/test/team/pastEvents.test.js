import {randomUUID} from 'node:crypto';
import {addDays} from '@fairjot/domain';
import {expect, test} from 'vitest';
import {Question, Target} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {createEvent, createTeam} from '../support/factories.js';

function buildDates(daysAgo) {
  const date = addDays(new Date().toISOString().slice(0, 10), -daysAgo);
  return {startDate: date, endDate: date};
}

async function createConfiguredEvent(attributes) {
  const {team, admin} = await createTeam();
  const {id: eventId} = await createEvent(team, attributes);
  await Question.create({
    eventId,
    order: 0,
    text: 'Fit?',
    type: 'scale',
    options: [],
    required: false,
  });
  await Target.create({eventId, memberId: null, metric: 'leads', goal: 5});
  return {api: requestAs(admin), eventId};
}

const INCLUDED = {questions: [{text: 'Fit?'}], targets: [{goal: 5}]};

test.each([
  ['is archived', {...buildDates(0), archived: true}],
  ['ended 40 days ago', buildDates(40)],
])('leaves out the guide and targets of an event that %s', async (_, attributes) => {
  const {api} = await createConfiguredEvent(attributes);

  expect((await api.get('/team')).body).toMatchObject({questions: [], targets: []});
});

test('includes those of an event that ended 20 days ago', async () => {
  const {api} = await createConfiguredEvent(buildDates(20));

  expect((await api.get('/team')).body).toMatchObject(INCLUDED);
});

test('counts the questions that it leaves out', async () => {
  const {api, eventId} = await createConfiguredEvent({archived: true});

  const {events} = (await api.get('/team')).body;

  expect(events.find(({id}) => id === eventId).omittedQuestionCount).toBe(1);
});

test('includes the requested past events although the revision is unchanged', async () => {
  const {api, eventId} = await createConfiguredEvent({archived: true});
  const etag = (await api.get('/team')).get('ETag');

  const {body} = await api
    .get('/team')
    .query({eventIds: [randomUUID(), eventId].join(',')})
    .set('If-None-Match', etag);

  expect(body).toMatchObject(INCLUDED);
});

test("does not include another team's event", async () => {
  const {eventId} = await createConfiguredEvent({archived: true});
  const {admin} = await createTeam();

  const {body} = await requestAs(admin).get('/team').query({eventIds: eventId});

  expect(body.questions).toEqual([]);
});

test('answers a change to a past event with its guide and targets', async () => {
  const {api, eventId} = await createConfiguredEvent({archived: true});

  const {body} = await api.put(`/events/${eventId}/targets`).send({targets: []});

  expect(body).toMatchObject(INCLUDED);
});
