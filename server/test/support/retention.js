import {taskList} from '../../src/jobs/maintenance.js';
import {Team} from '../../src/models/index.js';
import {createSession} from '../../src/services/sessions.js';
import {requestAs} from './api.js';
import {advanceClock, DAY_MS} from './clock.js';
import {createTeam} from './factories.js';
import {reloadLead, saveLead} from './leads.js';

/** Returns `{team, admin, event, lead}`. It clears all other periods, since the job reads every team. */
export async function createRetentionTeam() {
  await Team.update({retentionDays: null}, {where: {}});
  const {team, admin, event} = await createTeam();
  return {team, admin, event, lead: await saveLead(admin, event)};
}

export function setPeriod(admin, retentionDays) {
  return requestAs(admin).patch('/team').send({retentionDays});
}

export async function getStatus(admin) {
  return (await requestAs(admin).get('/retention').expect(200)).body;
}

export async function isErased(admin, lead) {
  return Boolean((await reloadLead(admin, lead)).erased);
}

/** Also renews the admin's session, which would expire. */
export async function advanceDays(admin, dayCount) {
  advanceClock(dayCount * DAY_MS);
  Object.assign(admin, await createSession(admin.id));
}

export async function runJobAfterDays(admin, dayCount) {
  await advanceDays(admin, dayCount);
  await taskList.enforceRetention();
}
