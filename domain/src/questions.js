import {isIntegerBetween} from './formats.js';
import {LIMITS} from './limits.js';
import {exceedsLength} from './text.js';

export const QUESTION_TYPES = Object.freeze(['single', 'multi', 'text', 'yesno', 'scale']);
/** The types that have options. */
export const CHOICE_QUESTION_TYPES = Object.freeze(['single', 'multi']);
/** The types that a later question can depend on. */
export const CONDITION_QUESTION_TYPES = Object.freeze(['single', 'multi', 'yesno']);
export const MAX_SCALE_VALUE = 5;

function isFilledText(value, maxLength) {
  return typeof value === 'string' && value.trim() !== '' && !exceedsLength(value, maxLength);
}

// An answer holds option labels instead of references, so editing the guide cannot change it.
const ANSWER_VALIDATORS = {
  single: value => isFilledText(value, LIMITS.optionLength),
  // A selection can hold labels that the guide has since replaced, in addition to current ones.
  multi: value =>
    Array.isArray(value) &&
    isIntegerBetween(value.length, 1, 2 * LIMITS.optionsPerQuestion) &&
    value.every(option => isFilledText(option, LIMITS.optionLength)),
  text: value => isFilledText(value, LIMITS.answerLength),
  yesno: value => typeof value === 'boolean',
  scale: value => isIntegerBetween(value, 1, MAX_SCALE_VALUE),
};

export function isValidAnswerValue(questionType, value) {
  return QUESTION_TYPES.includes(questionType) && ANSWER_VALIDATORS[questionType](value);
}

/** Returns the values that a member chooses from, which are also those that a condition can name. */
export function getAnswerOptions({type, options}) {
  if (type === 'yesno') {
    return [true, false];
  }
  return CHOICE_QUESTION_TYPES.includes(type) ? options : [];
}

/** Gives each question an id from `createId`, and points the conditions at the copies. */
export function copyQuestions(questions, createId) {
  const newIds = new Map(questions.map(({id}) => [id, createId()]));
  return questions.map(({id, condition, ...question}) => ({
    ...question,
    id: newIds.get(id),
    condition: condition && {...condition, questionId: newIds.get(condition.questionId)},
  }));
}

export function findAnswer(answers, questionId) {
  return answers.find(answer => answer.questionId === questionId) ?? null;
}

/** Returns the ordered `questions` whose condition holds. A hidden question hides its dependents. */
export function getVisibleQuestions(questions, answers) {
  const visibleIds = new Set();
  for (const {id, condition} of questions) {
    const isConditionMet = () => {
      const givenValues = [findAnswer(answers, condition.questionId)?.value].flat();
      return givenValues.some(value => condition.values.includes(value));
    };
    if (!condition || (visibleIds.has(condition.questionId) && isConditionMet())) {
      visibleIds.add(id);
    }
  }
  return questions.filter(question => visibleIds.has(question.id));
}

/** Returns the visible required questions that have no answer. */
export function getMissingQuestions(questions, answers) {
  return getVisibleQuestions(questions, answers).filter(
    question => question.required && !findAnswer(answers, question.id),
  );
}
