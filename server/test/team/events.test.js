import {randomUUID} from 'node:crypto';
import {createInitialOptions} from '@fairjot/domain';
import {describe, expect, test} from 'vitest';
import {Event} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {buildEventInput, createMember, createTeam} from '../support/factories.js';

function saveEvent(admin, attributes, id = randomUUID()) {
  return requestAs(admin).put(`/events/${id}`).send(buildEventInput(attributes));
}

function saveGuide(admin, event, questions) {
  return requestAs(admin).put(`/events/${event.id}/questions`).send({questions});
}

function buildQuestion(attributes) {
  return {id: randomUUID(), text: 'Interested?', type: 'yesno', ...attributes};
}

describe('events', () => {
  test('creates an event once when the request is repeated', async () => {
    const {admin, event} = await createTeam();
    const id = randomUUID();

    await saveEvent(admin, {}, id);
    const {body} = await saveEvent(admin, {}, id);

    expect(body.events).toMatchObject([{...buildEventInput(), id}, {id: event.id}]);
  });

  test("stores an event's cost", async () => {
    const {admin, event} = await createTeam();

    const {body} = await saveEvent(admin, {cost: 61000, currency: 'CHF'}, event.id);

    expect(body.events).toMatchObject([{cost: 61000, currency: 'CHF'}]);
  });

  test.each([{cost: 0}, {cost: 2 ** 31}, {currency: 'Euro'}])('rejects %j', async attributes => {
    const {admin} = await createTeam();

    const {body} = await saveEvent(admin, attributes);

    expect(body.error.code).toBe('VALIDATION_FAILED');
  });

  test('archives an event without changing its pull cursor', async () => {
    const {admin, event} = await createTeam();
    const {epoch} = await event.update({sequenceNumber: 7});

    await saveEvent(admin, {archived: true, sequenceNumber: 0}, event.id);

    expect(await event.reload()).toMatchObject({archived: true, sequenceNumber: 7, epoch});
  });

  test("gives the first event the default guide in the team's language", async () => {
    const {admin, event} = await createTeam({language: 'de'});
    await event.destroy();

    const {body} = await saveEvent(admin);

    expect(body.questions[0]).toMatchObject({text: 'Wer ist der Kontakt?', required: true});
  });

  test('gives a later event no guide', async () => {
    const {admin} = await createTeam();

    const {body} = await saveEvent(admin);

    expect(body.questions).toEqual([]);
  });

  test('points the conditions of a copied guide at the copies', async () => {
    const {admin, event} = await createTeam();
    const source = buildQuestion();
    await saveGuide(admin, event, [
      source,
      buildQuestion({condition: {questionId: source.id, values: [true]}}),
    ]);

    const {body} = await saveEvent(admin, {guideSourceEventId: event.id});

    const [first, second] = body.questions.filter(question => question.eventId !== event.id);
    expect(first.id).not.toBe(source.id);
    expect(second.condition).toEqual({questionId: first.id, values: [true]});
  });

  test("does not copy another team's guide", async () => {
    const {admin} = await createTeam();
    const {event: otherTeamEvent} = await createTeam();

    const {body} = await saveEvent(admin, {guideSourceEventId: otherTeamEvent.id});

    expect(body.error.code).toBe('NOT_FOUND');
  });

  test('stores the time zone under the name that was sent', async () => {
    const {admin, event} = await createTeam();

    const {body} = await saveEvent(admin, {timeZone: 'Asia/Kolkata'}, event.id);

    expect(body.events[0].timeZone).toBe('Asia/Kolkata');
  });

  test('rejects event number 1,001', async () => {
    const {team, admin} = await createTeam();
    await Event.bulkCreate(Array(999).fill(buildEventInput({teamId: team.id})));

    const {body} = await saveEvent(admin);

    expect(body.error.code).toBe('LIMIT_EXCEEDED');
  });

  test.each([
    ['name', {name: '  '}],
    ['startDate', {startDate: '2027-02-30'}],
    ['startDate', {startDate: '0000-01-01'}],
    ['endDate', {endDate: '2027-10-03'}],
    ['endDate', {endDate: '2029-10-03'}],
    ['timeZone', {timeZone: 'Europe/Probestadt'}],
  ])('names the invalid field %s for %j', async (field, attributes) => {
    const {admin} = await createTeam();

    const {body} = await saveEvent(admin, attributes);

    expect(body.error).toMatchObject({code: 'VALIDATION_FAILED', field});
  });
});

describe('guide', () => {
  const choice = buildQuestion({
    type: 'single',
    options: createInitialOptions(['Pumps', 'Valves']),
  });
  const freeText = buildQuestion({type: 'text'});
  const buildDependent = (source, values) =>
    buildQuestion({condition: {questionId: source.id, values}});

  test('replaces the questions in the given order', async () => {
    const {admin, event} = await createTeam();
    await saveGuide(admin, event, [choice, buildQuestion(), freeText]);

    const {body} = await saveGuide(admin, event, [freeText, choice]);

    expect(body.questions).toMatchObject([
      {...freeText, order: 0},
      {...choice, order: 1},
    ]);
  });

  test('rejects another type under the same id', async () => {
    const {admin, event} = await createTeam();
    await saveGuide(admin, event, [choice]);

    const {body} = await saveGuide(admin, event, [{...choice, type: 'multi'}]);

    expect(body.error).toMatchObject({code: 'VALIDATION_FAILED', field: 'questions.0.type'});
  });

  test('normalizes a condition value like the option that it names', async () => {
    const {admin, event} = await createTeam();
    const source = buildQuestion({type: 'multi', options: createInitialOptions([' 1 ', 'true'])});

    const {body} = await saveGuide(admin, event, [source, buildDependent(source, [' 1 ', 'true'])]);

    expect(body.questions).toMatchObject([
      {options: createInitialOptions(['1', 'true'])},
      {condition: {values: ['1', 'true']}},
    ]);
  });

  test.each([
    ['a NUL character', 'Pum\u0000ps', 'Pumps'],
    ['half of an emoji', 'Pumps \ud83d', 'Pumps \ufffd'],
    ['SQL parameter syntax', "$1 $$ :id ? ' \\", "$1 $$ :id ? ' \\"],
  ])('stores an option with %s', async (_description, option, expectedOption) => {
    const {admin, event} = await createTeam();

    const {body} = await saveGuide(admin, event, [
      {...choice, options: createInitialOptions([option])},
    ]);

    expect(body.questions[0].options).toEqual(createInitialOptions([expectedOption]));
  });

  test.each([
    ['a repeated id', 'questions', [choice, choice]],
    ['101 questions', 'questions', Array.from({length: 101}, () => buildQuestion())],
    ['an empty text', 'questions.1.text', [choice, buildQuestion({text: ''})]],
    ['an unknown type', 'questions.0.type', [buildQuestion({type: 'date'})]],
    ['a choice without options', 'questions.0.options', [{...choice, options: []}]],
    [
      'equal options',
      'questions.0.options',
      [{...choice, options: createInitialOptions(['Pumps', 'Pumps '])}],
    ],
    [
      'a condition on a later question',
      'questions.0.condition',
      [buildDependent(choice, ['Pumps']), choice],
    ],
    [
      'a condition on a text question',
      'questions.1.condition',
      [freeText, buildDependent(freeText, ['Pumps'])],
    ],
    [
      'a condition on a missing option',
      'questions.1.condition',
      [choice, buildDependent(choice, ['Pipes'])],
    ],
  ])('rejects %s', async (_description, field, questions) => {
    const {admin, event} = await createTeam();

    const {body} = await saveGuide(admin, event, questions);

    expect(body.error).toMatchObject({code: 'VALIDATION_FAILED', field});
  });
});

describe('targets', () => {
  const teamTarget = {memberId: null, metric: 'leads', goal: 100};

  function saveTargets(admin, event, targets) {
    return requestAs(admin).put(`/events/${event.id}/targets`).send({targets});
  }

  test('replaces the goal of an existing target', async () => {
    const {admin, event} = await createTeam();
    await saveTargets(admin, event, [teamTarget]);

    const {body} = await saveTargets(admin, event, [{...teamTarget, goal: 10_000}]);

    expect(body.targets).toMatchObject([{...teamTarget, eventId: event.id, goal: 10_000}]);
  });

  test('removes only the target whose goal is null', async () => {
    const {team, admin, event} = await createTeam();
    const memberTarget = {memberId: (await createMember(team)).id, metric: 'leads', goal: 5};
    await saveTargets(admin, event, [teamTarget, memberTarget]);

    const {body} = await saveTargets(admin, event, [{...teamTarget, goal: null}]);

    expect(body.targets).toMatchObject([memberTarget]);
  });

  test.each([0, 10_001, 1.5])('rejects the goal %d', async goal => {
    const {admin, event} = await createTeam();

    const {body} = await saveTargets(admin, event, [{...teamTarget, goal}]);

    expect(body.error.field).toBe('targets.0.goal');
  });

  test("rejects a target for another team's member", async () => {
    const {admin, event} = await createTeam();
    const {admin: otherTeamAdmin} = await createTeam();

    const {body} = await saveTargets(admin, event, [{...teamTarget, memberId: otherTeamAdmin.id}]);

    expect(body.error.code).toBe('NOT_FOUND');
  });
});
