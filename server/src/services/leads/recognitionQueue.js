import {getAwaitedCardId} from '@fairjot/domain';
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {claimForNextTeam} from '../claimForNextTeam.js';
import {enqueueJob} from '../jobQueue.js';

// A request whose worker was killed becomes available again after this time.
const CLAIM_DURATION = '60 seconds';
// Someone usually waits for the newest scan. Every fourth turn of a team goes to its oldest request
// instead, so that continuous scanning cannot starve a backlog.
export const OLDEST_REQUEST_TURN_INTERVAL = 4;

const RECOGNITION_QUEUE = {
  name: 'recognition',
  availableItemsSql: 'SELECT team_id FROM recognition_requests WHERE available_at <= now()',
};

async function addRequest(teamId, lead, cardId, transaction) {
  await sequelize.query(
    `INSERT INTO recognition_requests
       (lead_id, team_id, owner_id, card_image_id, captured_at, available_at, attempt_count)
     VALUES ($1, $2, $3, $4, $5, now(), 0)`,
    {
      bind: [lead.id, teamId, lead.ownerId, cardId, new Date(lead.createdAt)],
      transaction,
    },
  );
  await enqueueJob('recognizeNextCard', {}, {transaction});
}

/** Keeps exactly one request for each lead with an uploaded card photo that waits to be read. */
export async function updateRecognitionRequests({teamId, changes, transaction}) {
  for (const {before, after} of changes) {
    const [previousCardId, cardId] = [before && getAwaitedCardId(before), getAwaitedCardId(after)];
    if (previousCardId && previousCardId !== cardId) {
      await sequelize.query('DELETE FROM recognition_requests WHERE lead_id = $1', {
        bind: [after.id],
        transaction,
      });
    }
    if (cardId && cardId !== previousCardId) {
      await addRequest(teamId, after, cardId, transaction);
    }
  }
}

function claimTeamRequest({teamId, turnCount, transaction}) {
  const isOldestRequestTurn = turnCount % OLDEST_REQUEST_TURN_INTERVAL === 0;
  return sequelize.query(
    `UPDATE recognition_requests
     SET available_at = now() + interval '${CLAIM_DURATION}', attempt_count = attempt_count + 1
     WHERE lead_id = (
       SELECT lead_id FROM recognition_requests
       JOIN (SELECT owner_id, count(*) FROM recognition_requests GROUP BY owner_id) AS backlogs
         USING (owner_id)
       WHERE team_id = $1 AND available_at <= now()
       ORDER BY ${isOldestRequestTurn ? 'available_at' : 'backlogs.count, captured_at DESC'}
       LIMIT 1 FOR UPDATE OF recognition_requests SKIP LOCKED
     )
     RETURNING lead_id AS "leadId", team_id AS "teamId", card_image_id AS "cardImageId",
               attempt_count AS "attemptCount"`,
    {bind: [teamId], type: QueryTypes.SELECT, plain: true, transaction},
  );
}

/** Claims the newest scan of the next team's member with the fewest waiting cards, or null. */
export function claimRecognitionRequest() {
  return claimForNextTeam(RECOGNITION_QUEUE, claimTeamRequest);
}

/** Adds a job for each available request, in case the job that was meant for it is lost. */
export async function enqueueStaleRecognitions() {
  const requests = await sequelize.query(
    'SELECT lead_id AS "leadId" FROM recognition_requests WHERE available_at <= now()',
    {type: QueryTypes.SELECT},
  );
  for (const {leadId} of requests) {
    await enqueueJob('recognizeNextCard', {}, {jobKey: `recognizeNextCard:${leadId}`});
  }
}
