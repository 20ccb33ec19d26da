import {saveEvent as saveTeamEvent} from '../services/events.js';
import {replaceGuide} from '../services/guides.js';
import {saveTargets as saveEventTargets} from '../services/targets.js';
import {parseEvent, parseTargets} from '../validation/events.js';
import {parseQuestions} from '../validation/questions.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function saveEvent({member, params, body}, res) {
  await saveTeamEvent(member.teamId, params.id, parseEvent(body));
  await sendTeamSnapshot(member, res);
}

export async function replaceQuestions({member, params, body}, res) {
  await replaceGuide(member.teamId, params.id, parseQuestions(body.questions));
  await sendTeamSnapshot(member, res);
}

export async function saveTargets({member, params, body}, res) {
  await saveEventTargets(member.teamId, params.id, parseTargets(body.targets));
  await sendTeamSnapshot(member, res);
}
