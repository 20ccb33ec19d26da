import {HttpError} from '../errors/HttpError.js';

// Every device downloads and stores the team snapshot as a whole, so its size is bounded. Each API
// token has its own rate limit.
const MAX_ROWS_PER_TEAM = {
  ApiToken: 10,
  Event: 1000,
  Material: 500,
  MailTemplate: 100,
  Recipient: 200,
};

/** Throws LIMIT_EXCEEDED unless the team may add one more row of `model`. */
export async function assertQuotaAvailable(model, teamId, transaction) {
  const maxCount = MAX_ROWS_PER_TEAM[model.name];
  if ((await model.count({where: {teamId}, transaction})) >= maxCount) {
    const message = `A team can have at most ${maxCount} ${model.tableName}`;
    throw new HttpError(409, 'LIMIT_EXCEEDED', message);
  }
}
