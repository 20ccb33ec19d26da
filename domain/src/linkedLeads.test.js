import {randomUUID} from 'node:crypto';
import {createAnswerPayload} from './answers.js';
import {createColleagueChanges, createLinkIndex, listLinkedLeads} from './linkedLeads.js';
import {validateOperation} from './operations/validateOperation.js';
import {
  buildLead,
  buildOperation,
  COLLEAGUE,
  commitMerge,
  commitOperation,
  commitUpdate,
  OWNER,
} from './testing/factories.js';

const PROJECT = {id: randomUUID(), text: 'Project?', type: 'yesno', options: []};
const TIMING = {
  id: randomUUID(),
  text: 'When?',
  type: 'text',
  options: [],
  condition: {questionId: PROJECT.id, values: [true]},
};
const NO_PROJECT = createAnswerPayload(PROJECT, false);
const RATING = {criterionId: randomUUID(), criterionName: 'Budget', stars: 4};

const listLinks = (leads, lead) => listLinkedLeads(createLinkIndex(leads), lead);

function addColleague(source) {
  const creation = {op: 'lead.create', leadId: randomUUID(), payload: {fields: {lastName: 'Kim'}}};
  return createColleagueChanges(source, creation, [PROJECT, TIMING]).reduce(
    (lead, {op, leadId, payload}) => {
      const operation = buildOperation(op, payload, {leadId});
      validateOperation(operation);
      return commitOperation(lead, operation);
    },
    null,
  );
}

describe('a colleague', () => {
  test('starts with the company, the answers and the rating', () => {
    const values = {company: 'Probe AG', answers: [NO_PROJECT], ratings: [RATING]};
    expect(addColleague(buildLead(values))).toMatchObject(values);
  });

  test('does not get the consent', () => {
    const source = buildLead({attachments: [{id: randomUUID(), kind: 'signature'}]});
    expect(addColleague(source).attachments).toEqual([]);
  });

  test('does not get a withdrawn answer', () => {
    const source = buildLead({answers: [NO_PROJECT, createAnswerPayload(TIMING, 'May')]});
    expect(addColleague(source).answers).toMatchObject([NO_PROJECT]);
  });
});

describe('a link', () => {
  const first = buildLead();
  const second = addColleague(first);

  test('is seen from both leads, and from no other', () => {
    const leads = [first, second, buildLead()];
    expect(leads.map(lead => listLinks(leads, lead))).toEqual([[second], [first], []]);
  });

  test('includes the colleague of a colleague', () => {
    const third = addColleague(second);
    expect(listLinks([first, second, third], first)).toEqual([second, third]);
  });

  test('between two colleagues outlives the first lead', () => {
    const third = addColleague(first);
    expect(listLinks([second, third], second)).toEqual([third]);
  });

  test('survives a conflict', () => {
    const editedLead = commitUpdate(second, {company: 'First AG'}, OWNER);
    const conflictedLead = commitUpdate(editedLead, {company: 'Second AG'}, COLLEAGUE);
    expect(listLinks([first, conflictedLead], conflictedLead)).toEqual([first]);
  });

  test.each([
    ['the first lead', first, second],
    ['the colleague', second, first],
  ])('follows %s into a merge', (name, source, linkedLead) => {
    const survivor = commitMerge(buildLead(), source, []);
    expect(listLinks([survivor, linkedLead], linkedLead)).toEqual([survivor]);
  });
});
