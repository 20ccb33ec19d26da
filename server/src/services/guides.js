import {randomUUID} from 'node:crypto';
import {copyQuestions} from '@fairjot/domain';
import {Question} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {getTeamEvent} from './getTeamEvent.js';
import {TEAM_DEFAULTS} from './teamDefaults.js';

function insertQuestions(eventId, questions, transaction) {
  const rows = questions.map((question, order) => ({...question, eventId, order}));
  return Question.bulkCreate(rows, {transaction});
}

export function createDefaultGuide(eventId, language, transaction) {
  const defaults = TEAM_DEFAULTS[language].questions;
  const ids = defaults.map(() => randomUUID());
  const questions = defaults.map(
    ({text, type, options = [], required = false, dependsOn}, index) => ({
      id: ids[index],
      text,
      type,
      options,
      required,
      condition: dependsOn === undefined ? null : {questionId: ids[dependsOn], values: [true]},
    }),
  );
  return insertQuestions(eventId, questions, transaction);
}

export async function copyGuide(sourceEventId, targetEventId, transaction) {
  const questions = await Question.findAll({
    where: {eventId: sourceEventId},
    order: ['order'],
    raw: true,
    transaction,
  });
  await insertQuestions(targetEventId, copyQuestions(questions, randomUUID), transaction);
}

/** Given answers are unaffected: each holds its own copy of the question's text and labels. */
export function replaceGuide(teamId, eventId, questions) {
  return changeTeam(teamId, async ({transaction}) => {
    await getTeamEvent(teamId, eventId, transaction);
    await Question.destroy({where: {eventId}, transaction});
    await insertQuestions(eventId, questions, transaction);
  });
}
