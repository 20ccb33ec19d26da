import {buildSnapshot} from '../../../app/testing/factories';
import {mockTeamServer} from '../../../app/testing/mockTeamServer';
import {renderScreen} from '../../../app/testing/renderScreen';

function applyRequest(snapshot, {url, body}) {
  if (!body.questions) {
    return url === '/team' ? {team: {...snapshot.team, ...body}} : body;
  }
  const eventId = url.split('/')[2];
  const otherQuestions = snapshot.questions.filter(question => question.eventId !== eventId);
  const questions = body.questions.map((question, order) => ({...question, eventId, order}));
  return {questions: [...questions, ...otherQuestions]};
}

/** Renders an admin screen whose requests reach a `mockTeamServer` while `isOnline` is true. */
export async function renderEditor(Screen, {params, isOnline = true, ...snapshotParts} = {}) {
  const snapshot = buildSnapshot(snapshotParts);
  const context = await renderScreen(Screen, {params, snapshot, isOnline});
  const server = isOnline ? mockTeamServer(context.http, snapshot, applyRequest) : null;
  return {...context, ...server, getLastBody: () => server.savedBodies.at(-1)};
}
