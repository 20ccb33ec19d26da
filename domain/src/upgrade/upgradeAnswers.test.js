import {randomUUID} from 'node:crypto';
import {getAnswerField} from '../leadFields.js';
import {readAnswers} from '../readAnswers.js';
import {upgradeAnswerPayload, upgradeAnswers, upgradeQuestions} from './upgradeAnswers.js';

const ROLE = {
  id: randomUUID(),
  text: 'Role?',
  type: 'single',
  options: ['Prospect', 'Press'],
  condition: null,
};
const BUDGET = {
  id: randomUUID(),
  text: 'Budget?',
  type: 'yesno',
  options: [],
  condition: {questionId: ROLE.id, values: ['Prospect']},
};
const questions = upgradeQuestions([ROLE, BUDGET]);
const VERSION_1_FIELD = getAnswerField(ROLE.id);
const VERSION_2_FIELD = getAnswerField(questions[0].id);

function buildAnswer({id, text, type}, value) {
  return {questionId: id, questionText: text, questionType: type, value};
}

function upgradeLeadWith(properties) {
  return upgradeAnswers(
    {answers: [], attachments: [], notes: [], fieldWrites: {}, ...properties},
    questions,
  );
}

const readUpgraded = answers => readAnswers(upgradeLeadWith({answers}).answers, questions).readings;

test.each([
  ['is unchanged', [buildAnswer(ROLE, 'Prospect')], 'current'],
  ['says otherwise', [buildAnswer(ROLE, 'Press')], 'withdrawn'],
  ['was cleared', [], 'withdrawn'],
  ['has a renamed option', [buildAnswer(ROLE, 'Prospekt')], 'retired'],
  ['was reworded', [buildAnswer({...ROLE, text: 'Type?'}, 'Prospect')], 'retired'],
])('reads a dependent answer whose source %s', (_, sourceAnswers, expectedStatus) => {
  const readings = readUpgraded([...sourceAnswers, buildAnswer(BUDGET, true)]);
  expect(readings.find(({text}) => text === 'Budget?').status).toBe(expectedStatus);
});

test('leaves an answer to a reworded question under its own wording', () => {
  expect(readUpgraded([buildAnswer({...ROLE, text: 'Type?'}, 'Press')])).toMatchObject([
    {text: 'Type?', isInGuide: false},
  ]);
});

test('keeps a queued answer apart from a rewording that the device has not seen', () => {
  const [reworded] = upgradeQuestions([{...ROLE, text: 'Employer?'}]);
  const payload = upgradeAnswerPayload(buildAnswer(ROLE, 'Press'), questions);
  expect(payload.questionId).not.toBe(reworded.id);
});

test('points a queued removal at the upgraded answer', () => {
  expect(upgradeAnswerPayload(buildAnswer(ROLE, null), [])).toMatchObject({
    questionId: questions[0].id,
    value: null,
  });
});

test.each([
  ['an answer', [buildAnswer(ROLE, 'Press')]],
  ['a cleared answer', []],
])('keeps the last write of %s', (_, answers) => {
  const {fieldWrites} = upgradeLeadWith({answers, fieldWrites: {[VERSION_1_FIELD]: {version: 2}}});
  expect(fieldWrites).toEqual({[VERSION_2_FIELD]: {version: 2}});
});

test('points a conflict at the upgraded question', () => {
  const conflict = {
    field: VERSION_1_FIELD,
    losingValue: buildAnswer(ROLE, 'Press'),
    winningValue: null,
  };
  expect(upgradeLeadWith({notes: [{kind: 'conflict', conflict}]}).notes[0].conflict).toMatchObject({
    field: VERSION_2_FIELD,
    losingValue: {questionId: questions[0].id, value: 'Press'},
  });
});

test('points a value that a merge discarded at the upgraded question', () => {
  const discardedValues = [{field: VERSION_1_FIELD, value: buildAnswer(ROLE, 'Press')}];
  expect(upgradeLeadWith({notes: [{kind: 'merge', discardedValues}]}).notes).toMatchObject([
    {discardedValues: [{field: VERSION_2_FIELD, value: {questionId: questions[0].id}}]},
  ]);
});

test('removes NUL from a stored answer', () => {
  const answer = buildAnswer({...ROLE, type: 'text'}, 'Fast\u0000 service');
  expect(readUpgraded([answer])[0].value).toBe('Fast service');
});

test("removes NUL from a stored signer's name", () => {
  const {attachments} = upgradeLeadWith({
    attachments: [{kind: 'signature', signerName: 'Al\u0000ex'}],
  });
  expect(attachments[0].signerName).toBe('Alex');
});
