import {findAnswer, getVisibleQuestions, MAX_SCALE_VALUE} from '@fairjot/domain';

/** The payload copies the question's text and type, so editing the guide cannot change it. */
export function createAnswerPayload(question, value) {
  return {questionId: question.id, questionText: question.text, questionType: question.type, value};
}

export function formatAnswerValue(value, t) {
  if (typeof value === 'boolean') {
    return t(value ? 'common:yes' : 'common:no');
  }
  if (typeof value === 'number') {
    return t('conversation:questionnaire.scaleValue', {value, max: MAX_SCALE_VALUE});
  }
  return [value].flat().join(', ');
}

/**
 * Splits `answers` into `currentAnswers`, in guide order, and `retiredAnswers`, whose question has
 * been deleted or is hidden by its condition.
 */
export function groupAnswers(questions, answers) {
  const visibleQuestions = getVisibleQuestions(questions, answers);
  const currentAnswers = visibleQuestions.map(({id}) => findAnswer(answers, id)).filter(Boolean);
  const retiredAnswers = answers.filter(answer => !currentAnswers.includes(answer));
  return {visibleQuestions, currentAnswers, retiredAnswers};
}
