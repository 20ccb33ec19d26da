import {randomUUID} from 'node:crypto';
import {copyQuestions, createInitialOptions} from '@fairjot/domain';
import {createValidationError} from '../errors/HttpError.js';
import {Question} from '../models/index.js';
import {changeTeamRevision} from './changeTeam.js';
import {getTeamEvent} from './getTeamEvent.js';
import {TEAM_DEFAULTS} from './teamDefaults.js';

export function insertQuestions(eventId, questions, transaction) {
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
      options: createInitialOptions(options),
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
  await insertQuestions(targetEventId, copyQuestions(questions, [], randomUUID), transaction);
}

async function assertTypesUnchanged(eventId, questions, transaction) {
  const storedQuestions = await Question.findAll({where: {eventId}, raw: true, transaction});
  const index = questions.findIndex(({id, type}) =>
    storedQuestions.some(stored => stored.id === id && stored.type !== type),
  );
  if (index !== -1) {
    throw createValidationError(`questions.${index}.type`, 'must not change; use a new id');
  }
}

export function replaceGuide({teamId, revision}, eventId, questions) {
  return changeTeamRevision({teamId, revision}, async ({transaction}) => {
    await getTeamEvent(teamId, eventId, transaction);
    await assertTypesUnchanged(eventId, questions, transaction);
    await Question.destroy({where: {eventId}, transaction});
    await insertQuestions(eventId, questions, transaction);
  });
}
