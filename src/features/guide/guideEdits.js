// Pure edits of an ordered guide. Each result has only conditions that the server accepts.
import {getAnswerOptions} from '@fairjot/domain';

/** Returns the earlier questions that `questionId` can depend on. A new question comes last. */
export function getConditionSources(questions, questionId) {
  const index = questions.findIndex(({id}) => id === questionId);
  const earlierQuestions = index === -1 ? questions : questions.slice(0, index);
  return earlierQuestions.filter(question => getAnswerOptions(question).length > 0);
}

export function getDependents(questions, questionId) {
  return questions.filter(({condition}) => condition?.questionId === questionId);
}

/** Drops condition values that no earlier question offers, and conditions left without any. */
function repairConditions(questions) {
  return questions.map((question, index) => {
    const {condition} = question;
    if (!condition) {
      return question;
    }
    const source = questions.slice(0, index).find(({id}) => id === condition.questionId);
    const options = source ? getAnswerOptions(source) : [];
    const values = condition.values.filter(value => options.includes(value));
    return {...question, condition: values.length > 0 ? {...condition, values} : null};
  });
}

/**
 * Replaces the question with the same id, or appends it. `newLabels` maps each option's previous
 * label to its current one, so that conditions follow a renamed option.
 */
export function upsertQuestion(questions, savedQuestion, newLabels = new Map()) {
  if (!questions.some(({id}) => id === savedQuestion.id)) {
    return repairConditions([...questions, savedQuestion]);
  }
  const updateQuestion = question => {
    if (question.condition?.questionId !== savedQuestion.id) {
      return question.id === savedQuestion.id ? savedQuestion : question;
    }
    const values = question.condition.values.map(value => newLabels.get(value) ?? value);
    return {...question, condition: {...question.condition, values: [...new Set(values)]}};
  };
  return repairConditions(questions.map(updateQuestion));
}

export function removeQuestion(questions, questionId) {
  return repairConditions(questions.filter(({id}) => id !== questionId));
}

/** Swaps the questions at `index` and `index + 1`. Returns null if the second depends on the first. */
export function swapQuestions(questions, index) {
  const [first, second] = questions.slice(index, index + 2);
  if (second.condition?.questionId === first.id) {
    return null;
  }
  return [...questions.slice(0, index), second, first, ...questions.slice(index + 2)];
}

/** Questions that `orderedIds` does not list, because another admin has just added them, go last. */
export function orderQuestions(questions, orderedIds) {
  const listedQuestions = orderedIds.flatMap(id => questions.filter(other => other.id === id));
  const unlistedQuestions = questions.filter(({id}) => !orderedIds.includes(id));
  return repairConditions([...listedQuestions, ...unlistedQuestions]);
}
