import {listGuideErrors, readAnswers} from '@fairjot/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createFormatter} from '../../src/exports/createFormatter.js';
import {listAnswerCharts} from '../../src/exports/pdf/summarizeLeads.js';
import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {createSimulation} from './guideSimulation.js';
import {parseCsv} from './parsers.js';
import {CAPTURED_AT, runWriter} from './reportFactories.js';

const formatter = createFormatter({
  language: 'en',
  event: {timeZone: 'UTC'},
  members: [],
  createdAt: CAPTURED_AT,
});

function createStepArbitrary(...actionNames) {
  const numbers = fc.array(fc.nat(419), {minLength: 5, maxLength: 5});
  return fc.tuple(fc.constantFrom(...actionNames), numbers);
}

const initialSteps = fc.array(createStepArbitrary('addQuestion'), {minLength: 3, maxLength: 5});
const laterSteps = fc.array(
  fc.oneof(
    createStepArbitrary('answerOnline', 'answerOffline', 'goOffline'),
    createStepArbitrary(...Object.keys(createSimulation().actions)),
  ),
  {minLength: 10, maxLength: 30},
);

function assertAfterRandomEdits(checkState) {
  const property = fc.asyncProperty(initialSteps, laterSteps, async (firstSteps, otherSteps) => {
    const {state, actions} = createSimulation();
    [...firstSteps, ...otherSteps].forEach(([name, numbers]) => actions[name](numbers));
    await checkState(state);
  });
  return fc.assert(property, {seed: 1, numRuns: 300});
}

/** What the lead's questionnaire card lists outside "Withdrawn". */
function listAppAnswers(lead, guide) {
  return readAnswers(lead.answers, guide).readings.filter(({status}) => status !== 'withdrawn');
}

const getQuestionText = header => header.match(/^Q\d+/)?.[0];

test('every edit leaves a valid guide', () =>
  assertAfterRandomEdits(({guide}) => expect(listGuideErrors(guide)).toEqual([])));

test('the CSV holds the answers that the app shows', () =>
  assertAfterRandomEdits(async ({leads, guide}) => {
    const rows = parseCsv(await runWriter(writeCsv, leads, {questions: guide}));
    const cells = rows.map(row =>
      Object.entries(row)
        .filter(([header, cell]) => getQuestionText(header) && cell !== '')
        .map(([header, cell]) => `${getQuestionText(header)}: ${cell}`)
        .sort(),
    );
    const expectedCells = leads.map(lead =>
      listAppAnswers(lead, guide)
        .map(({text, value}) => `${text}: ${formatter.formatValue(value)}`)
        .sort(),
    );
    expect(cells).toEqual(expectedCells);
  }));

test('the charts count the answers that the app shows', () =>
  assertAfterRandomEdits(({leads, guide}) => {
    const countedValues = listAnswerCharts({leads, questions: guide}, formatter).flatMap(
      ({title, bars}) =>
        bars.flatMap(({label, count}) => Array(count).fill(`${getQuestionText(title)}: ${label}`)),
    );
    const expectedValues = leads
      .flatMap(lead => listAppAnswers(lead, guide))
      .filter(({type}) => type !== 'text')
      .flatMap(({text, value}) =>
        [value].flat().map(item => `${text}: ${formatter.formatValue(item)}`),
      );
    expect(countedValues.sort()).toEqual(expectedValues.sort());
  }));

test('every answer appears, and only in wording that was shown or declared a correction', () =>
  assertAfterRandomEdits(({leads, guide, corrections, shownAnswers}) => {
    const listWordings = wording =>
      corrections.has(wording) ? [wording, ...listWordings(corrections.get(wording))] : [wording];
    const matchWording = wording => expect.toBeOneOf(listWordings(wording));
    leads.forEach((lead, index) => {
      const {readings} = readAnswers(lead.answers, guide);
      const expectedAnswers = [...shownAnswers[index]]
        .filter(([, {value}]) => value !== null)
        .map(([id, {text, value}]) => [id, [text, value].flat().map(matchWording)]);
      const answers = readings.map(({questionId, text, value}) => [
        questionId,
        [text, value].flat(),
      ]);
      expect(Object.fromEntries(answers)).toEqual(Object.fromEntries(expectedAnswers));
    });
  }));
