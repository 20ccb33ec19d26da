import {saveEvent as saveTeamEvent} from '../services/events.js';
import {replaceGuide} from '../services/guides.js';
import {saveTargets as saveEventTargets} from '../services/targets.js';
import {parseEvent, parseTargets} from '../validation/events.js';
import {parseQuestions} from '../validation/questions.js';
import {getBaseRevision} from './getBaseRevision.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function saveEvent(req, res) {
  await saveTeamEvent(getBaseRevision(req), req.params.id, parseEvent(req.body));
  await sendTeamSnapshot(req.member, res, [req.params.id]);
}

export async function replaceQuestions(req, res) {
  await replaceGuide(getBaseRevision(req), req.params.id, parseQuestions(req.body.questions));
  await sendTeamSnapshot(req.member, res, [req.params.id]);
}

export async function saveTargets(req, res) {
  await saveEventTargets(getBaseRevision(req), req.params.id, parseTargets(req.body.targets));
  await sendTeamSnapshot(req.member, res, [req.params.id]);
}
