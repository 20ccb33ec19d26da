import * as leadRecovery from '../services/recovery/leadRecovery.js';
import * as teamRecovery from '../services/recovery/teamRecovery.js';
import {parseEvent, parseTargets} from '../validation/events.js';
import {parseLeadCopy} from '../validation/leadCopies.js';
import {parseQuestions} from '../validation/questions.js';

export async function compareVersions({member, body}, res) {
  res.json({neededIds: await leadRecovery.listNeededLeadIds(member, body.restoreId, body.leads)});
}

export async function recoverLeads({member, body}, res) {
  const copies = body.leads.map(parseLeadCopy);
  res.json({results: await leadRecovery.recoverLeads(member, body.restoreId, copies)});
}

export async function recoverEvent({member, body}, res) {
  await teamRecovery.recoverEvent(member.teamId, body.restoreId, {
    event: {...parseEvent(body.event), id: body.event.id},
    questions: parseQuestions(body.questions),
    targets: parseTargets(body.targets),
  });
  res.status(204).end();
}

export async function recoverOptOuts({member, body}, res) {
  await teamRecovery.recoverOptOuts(member.teamId, body.restoreId, body.optOuts);
  res.status(204).end();
}

export async function recoverAttendeeErasure({member, body}, res) {
  await teamRecovery.recoverAttendeeErasure(member.teamId, body.restoreId, body.attendeeErasure);
  res.status(204).end();
}
