import {listGuideErrors, OperationError} from '@fairjot/domain';

/** @typedef {import('../../api/schema').operations} Operations */

/** Leaves out the properties that the guide's order and event imply. */
export function getQuestionValues({id, text, type, options, required, condition}) {
  return {id, text, type, options, required, condition};
}

/**
 * @param {Operations['replaceQuestions']['requestBody']['content']['application/json']['questions']} guide
 * @throws {OperationError} if another admin's change has made the edit invalid
 */
export function createGuideRequest(eventId, guide) {
  const questions = guide.map(getQuestionValues);
  const [error] = listGuideErrors(questions);
  if (error) {
    throw new OperationError(error.code, `The value of "${error.field}" is invalid`, error.field);
  }
  return {method: 'put', url: `/events/${eventId}/questions`, body: {questions}};
}

/** @param {Operations['replaceCriteria']['requestBody']['content']['application/json']} body */
export function createCriteriaRequest(body) {
  return {method: 'put', url: '/criteria', body};
}
