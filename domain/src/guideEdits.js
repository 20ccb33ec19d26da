// Pure edits of an ordered guide.
import {getAnswerOptions} from './questions.js';

/** Returns the earlier questions that `questionId` can depend on. A new question comes last. */
export function getConditionSources(questions, questionId) {
  const index = questions.findIndex(({id}) => id === questionId);
  const earlierQuestions = index === -1 ? questions : questions.slice(0, index);
  return earlierQuestions.filter(question => getAnswerOptions(question).length > 0);
}

export function getDependents(questions, questionId) {
  return questions.filter(({condition}) => condition?.questionId === questionId);
}

/**
 * Replaces the question that `savedQuestion` edits, or appends it. `getCurrentId` maps a replaced
 * question or option id to its successor, so that conditions follow. A condition loses the values
 * that the question no longer offers, and goes with its last one.
 */
export function upsertQuestion(questions, savedQuestion, getCurrentId = id => id) {
  const isEdited = id => getCurrentId(id) === savedQuestion.id;
  if (!questions.some(({id}) => isEdited(id))) {
    return [...questions, savedQuestion];
  }
  const optionIds = getAnswerOptions(savedQuestion).map(({id}) => id);
  function updateDependent(question) {
    if (!question.condition || !isEdited(question.condition.questionId)) {
      return question;
    }
    const values = question.condition.values.map(getCurrentId).filter(id => optionIds.includes(id));
    return {
      ...question,
      condition: values.length > 0 ? {questionId: savedQuestion.id, values} : null,
    };
  }
  return questions.map(question =>
    isEdited(question.id) ? savedQuestion : updateDependent(question),
  );
}

export function removeQuestion(questions, questionId) {
  return questions
    .filter(({id}) => id !== questionId)
    .map(question =>
      question.condition?.questionId === questionId ? {...question, condition: null} : question,
    );
}

/** Swaps the questions at `index` and `index + 1`. Returns null if the second depends on the first. */
export function swapQuestions(questions, index) {
  const [first, second] = questions.slice(index, index + 2);
  if (second.condition?.questionId === first.id) {
    return null;
  }
  return [...questions.slice(0, index), second, first, ...questions.slice(index + 2)];
}

/** Questions that `orderedIds` does not list, because another admin has just added them, stay put. */
export function orderQuestions(questions, orderedIds) {
  const listedQuestions = orderedIds.flatMap(id => questions.filter(other => other.id === id));
  return questions.map(question =>
    orderedIds.includes(question.id) ? listedQuestions.shift() : question,
  );
}
