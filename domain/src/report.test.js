import {createAnswerPayload} from './answers.js';
import {isReportComplete, readReportStages} from './report.js';
import {buildLead, TIMESTAMP} from './testing/factories.js';

const REQUIRED = {id: 'need', text: 'Need?', type: 'text', options: [], required: true};
const OPTIONAL = {id: 'remark', text: 'Remark?', type: 'text', options: [], required: false};
const SETUP = {
  hasChecklist: true,
  questions: [REQUIRED, OPTIONAL],
  criteria: [{id: 'budget', weight: 1}],
  templates: [{id: 'thanks'}],
  materials: [{id: 'brochure'}],
  getOptOutTime: () => null,
};
const RATINGS = [{criterionId: 'budget', stars: 4}];
const EMAIL = 'probe@example.com';

const buildAnswers = question => [createAnswerPayload(question, 'Drives')];

function readStage(name, leadValues, setupValues) {
  const stages = readReportStages(buildLead(leadValues), {...SETUP, ...setupValues});
  return stages.find(stage => stage.name === name);
}

test('a report without a checklist has only the questions', () => {
  const stages = readReportStages(buildLead(), {...SETUP, hasChecklist: false});
  expect(stages).toMatchObject([{name: 'questions'}]);
});

test('a new lead has five open stages', () => {
  const stages = readReportStages(buildLead(), SETUP);
  expect(stages.map(({isDone}) => isDone)).toEqual([false, false, false, false, false]);
});

test.each([
  ['questions', {questions: []}],
  ['rating', {criteria: []}],
  ['nextStep', {disabledStages: ['nextStep']}],
  ['consent', {disabledStages: ['consent']}],
  ['material', {templates: []}],
  ['material', {materials: []}],
])('omits the stage %s for a team with %j', (name, setupValues) => {
  expect(readStage(name, {}, setupValues)).toBeUndefined();
});

test.each([
  ['questions', {answers: buildAnswers(REQUIRED)}],
  ['rating', {ratings: RATINGS}],
  ['nextStep', {nextStep: 'Quote'}],
  ['consent', {attachments: [{kind: 'signature'}]}],
  ['material', {sentMails: [{status: 'queued'}]}],
])('the stage %s is done with %j', (name, leadValues) => {
  expect(readStage(name, leadValues).isDone).toBe(true);
});

test.each([
  ['noAddress', {ocrStatus: 'pending'}],
  ['failed', {email: EMAIL, sentMails: [{status: 'failed'}]}],
  ['none', {email: EMAIL, sentMails: [{status: 'cancelled'}]}],
])('material stays open with the status %s', (status, leadValues) => {
  expect(readStage('material', leadValues)).toMatchObject({isDone: false, status});
});

test.each(['consent', 'material'])('an opt-out closes the stage %s', name => {
  const stage = readStage(name, {email: EMAIL}, {getOptOutTime: () => TIMESTAMP});
  expect(stage).toMatchObject({isDone: true, status: 'optedOut'});
});

test.each([
  [true, 'its required answers and a rating', {answers: buildAnswers(REQUIRED), ratings: RATINGS}],
  [false, 'an open required question', {answers: buildAnswers(OPTIONAL), ratings: RATINGS}],
  [false, 'no rating', {answers: buildAnswers(REQUIRED)}],
])('isReportComplete is %s for a lead with %s', (expected, name, leadValues) => {
  expect(isReportComplete(buildLead(leadValues), SETUP)).toBe(expected);
});

test('a report whose only answer is withdrawn is incomplete', () => {
  const source = {id: 'project', text: 'Project?', type: 'yesno', options: [], required: false};
  const dependent = {...OPTIONAL, condition: {questionId: source.id, values: [true]}};
  const lead = buildLead({answers: buildAnswers(dependent), ratings: RATINGS});

  expect(isReportComplete(lead, {...SETUP, questions: [source, dependent]})).toBe(false);
});

test('every report is complete in a team without a guide and criteria', () => {
  expect(isReportComplete(buildLead(), {questions: [], criteria: []})).toBe(true);
});
