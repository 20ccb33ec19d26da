/** @typedef {import('../../api/schema').operations} Operations */

/** @param {Operations['replaceQuestions']['requestBody']['content']['application/json']['questions']} guide */
export function saveGuide(session, eventId, guide) {
  const questions = guide.map(({id, text, type, options, required, condition}) => ({
    id,
    text,
    type,
    options,
    required,
    condition,
  }));
  return session.saveTeamChange(session.api.put(`/events/${eventId}/questions`, {questions}));
}

/** @param {Operations['replaceCriteria']['requestBody']['content']['application/json']['criteria']} criteria */
export function saveCriteria(session, criteria) {
  return session.saveTeamChange(session.api.put('/criteria', {criteria}));
}
