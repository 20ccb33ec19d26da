// graphile-worker runs jobs in the order in which they were added, so one team's backlog would
// delay all other teams. A job of a shared queue therefore names no item. Each item adds one job,
// and a job claims an item of the team that the queue has served least recently.
import {QueryTypes} from 'sequelize';
import {sequelize} from '../config/database.js';

function startNextTurn({name, availableItemsSql}, transaction) {
  return sequelize.query(
    `INSERT INTO team_turns (team_id, queue_name, turn_count, served_at)
     SELECT items.team_id, $1, 1, clock_timestamp()
     FROM (${availableItemsSql}) AS items
     LEFT JOIN team_turns AS turns ON turns.team_id = items.team_id AND turns.queue_name = $1
     ORDER BY turns.served_at NULLS FIRST
     LIMIT 1
     ON CONFLICT (team_id, queue_name) DO UPDATE
       SET turn_count = team_turns.turn_count + 1, served_at = excluded.served_at
     RETURNING team_id AS "teamId", turn_count::float8 AS "turnCount"`,
    {bind: [name], type: QueryTypes.SELECT, plain: true, transaction},
  );
}

/**
 * Resolves to the result of `claimItem({teamId, turnCount, transaction})`, or to null when no item
 * is available. The claims of one queue run one at a time, across all processes.
 *
 * @param {{name: string, availableItemsSql: string}} queue the query selects `team_id`
 */
export function claimForNextTeam(queue, claimItem) {
  return sequelize.transaction(async transaction => {
    await sequelize.query('SELECT pg_advisory_xact_lock(hashtext($1))', {
      bind: [`queue:${queue.name}`],
      transaction,
    });
    const turn = await startNextTurn(queue, transaction);
    return turn && claimItem({...turn, transaction});
  });
}
