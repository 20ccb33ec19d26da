// graphile-worker fixes a job's priority when it is added. The fair order of cards changes with
// every scan, so a job names no card: it claims the request that is most urgent when it starts.
import {isAwaitingRecognition} from '@fairjot/domain';
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {enqueueJob} from '../jobQueue.js';

// A request whose worker was killed becomes available again after this time.
const CLAIM_DURATION = '60 seconds';

function getAwaitedCardId(lead) {
  return lead && isAwaitingRecognition(lead) ? lead.cardImageId : null;
}

async function addRequest(teamId, lead, transaction) {
  await sequelize.query(
    `INSERT INTO recognition_requests
       (lead_id, team_id, owner_id, card_image_id, captured_at, available_at, attempt_count)
     VALUES ($1, $2, $3, $4, $5, now(), 0)`,
    {
      bind: [lead.id, teamId, lead.ownerId, lead.cardImageId, new Date(lead.createdAt)],
      transaction,
    },
  );
  await enqueueJob('recognizeNextCard', {}, {transaction});
}

/** Keeps exactly one request for each lead whose card has arrived and waits to be read. */
export async function updateRecognitionRequests({teamId, changes, transaction}) {
  for (const {before, after} of changes) {
    const [previousCardId, cardId] = [getAwaitedCardId(before), getAwaitedCardId(after)];
    if (previousCardId && previousCardId !== cardId) {
      await sequelize.query('DELETE FROM recognition_requests WHERE lead_id = $1', {
        bind: [after.id],
        transaction,
      });
    }
    if (cardId && cardId !== previousCardId) {
      await addRequest(teamId, after, transaction);
    }
  }
}

/** Claims the newest scan of the member with the fewest waiting cards, or returns null. */
export function claimRecognitionRequest() {
  return sequelize.query(
    `UPDATE recognition_requests
     SET available_at = now() + interval '${CLAIM_DURATION}', attempt_count = attempt_count + 1
     WHERE lead_id = (
       SELECT lead_id FROM recognition_requests
       JOIN (SELECT owner_id, count(*) FROM recognition_requests GROUP BY owner_id) AS backlogs
         USING (owner_id)
       WHERE available_at <= now()
       ORDER BY backlogs.count, captured_at DESC
       LIMIT 1 FOR UPDATE OF recognition_requests SKIP LOCKED
     )
     RETURNING lead_id AS "leadId", team_id AS "teamId", card_image_id AS "cardImageId",
               attempt_count AS "attemptCount"`,
    {type: QueryTypes.SELECT, plain: true},
  );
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
