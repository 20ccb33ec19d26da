import {sequelize} from '../config/database.js';

export const NOTIFICATION_CHANNEL = 'fairjot_notifications';

// PostgreSQL delivers a notification to every API process when its transaction commits, and
// drops it on rollback. A device therefore never pulls before the change is visible.
async function publishMessage(message, transaction) {
  await sequelize.query('SELECT pg_notify($1, $2)', {
    bind: [NOTIFICATION_CHANNEL, JSON.stringify(message)],
    transaction,
  });
}

/** Emits a socket.io event to the team's devices, from the API or the worker. */
export function notifyTeam(teamId, event, payload, {transaction} = {}) {
  return publishMessage({type: 'emit', room: teamId, event, payload}, transaction);
}

export function disconnectMember(memberId, {exceptSessionId, transaction} = {}) {
  return publishMessage({type: 'disconnect', room: memberId, except: exceptSessionId}, transaction);
}

export function disconnectSession(sessionId, {transaction} = {}) {
  return publishMessage({type: 'disconnect', room: sessionId}, transaction);
}
