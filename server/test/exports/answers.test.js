import {createAnswerPayload} from '@fairjot/domain';
import {describe, expect, test} from 'vitest';
import {writeLeadRecord} from '../../src/exports/pdf/writeLeadRecord.js';
import {writePdfReport} from '../../src/exports/pdf/writePdfReport.js';
import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {parseCsv, readPdfText} from './parsers.js';
import {buildLead, runWriter} from './reportFactories.js';

const PROSPECT = {id: 'prospect', label: 'Prospekt'};
const PRESS = {id: 'press', label: 'Press'};
const ROLE = {id: 'role', text: 'Role?', type: 'single', options: [PROSPECT, PRESS]};
const URGENCY = {
  id: 'urgency',
  text: 'Urgency?',
  type: 'scale',
  condition: {questionId: ROLE.id, values: [PROSPECT.id]},
};

function buildVisitor(option, ...otherAnswers) {
  return buildLead({answers: [createAnswerPayload(ROLE, [option]), ...otherAnswers]});
}

const exportRows = async (leads, questions) =>
  parseCsv(await runWriter(writeCsv, leads, {questions}));
const exportText = async (writeFile, leads, questions) =>
  readPdfText(await runWriter(writeFile, leads, {questions}));

describe('after a new question has replaced an answered one', () => {
  const leads = [buildVisitor(PRESS)];
  const questions = [{...ROLE, id: 'employer', text: 'Employer?'}];

  test('the table has a column for each', async () => {
    expect(await exportRows(leads, questions)).toMatchObject([
      {'Employer?': '', 'Role? (removed)': 'Press'},
    ]);
  });

  test('the chart has the old wording', async () => {
    expect(await exportText(writePdfReport, leads, questions)).toContain('Role? (removed) Press 1');
  });

  test.each([writePdfReport, writeLeadRecord])('%o never names the new one', async writeFile => {
    expect(await exportText(writeFile, leads, questions)).not.toContain('Employer?');
  });
});

test('a corrected option stays one bar', async () => {
  const corrected = {...PROSPECT, label: 'Prospect'};
  const leads = [buildVisitor(PROSPECT), buildVisitor(corrected)];
  const text = await exportText(writePdfReport, leads, [{...ROLE, options: [corrected, PRESS]}]);
  expect(text).toContain('Role? Prospect 2 Press 0');
});

describe('a withdrawn answer', () => {
  const leads = [buildVisitor(PRESS, createAnswerPayload(URGENCY, 4))];
  const questions = [ROLE, URGENCY];

  test('leaves its column empty', async () => {
    expect(await exportRows(leads, questions)).toMatchObject([{'Urgency?': ''}]);
  });

  test('is neither charted nor listed in the report', async () => {
    expect(await exportText(writePdfReport, leads, questions)).not.toContain('Urgency?');
  });

  test("is marked in the contact's own data", async () => {
    const text = await exportText(writeLeadRecord, leads, questions);
    expect(text).toContain('Urgency? 4/5 (withdrawn)');
  });
});
