// An answer is a record of what the member saw:
//
//   {questionId, questionText, questionType, value, optionIds?, condition?, answeredBy, at}
//
// The `value` of a choice holds the labels as shown. `optionIds` is omitted where the ids equal
// those labels. `condition` is the one under which the question was asked.
import {isIntegerBetween, isUuid} from './formats.js';
import {LIMITS} from './limits.js';
import {CHOICE_QUESTION_TYPES, MAX_SCALE_VALUE, QUESTION_TYPES} from './questions.js';
import {exceedsLength, normalizeLine, normalizeParagraphs} from './text.js';

function isFilledText(value, maxLength) {
  return (
    typeof value === 'string' &&
    !exceedsLength(value, maxLength) &&
    normalizeParagraphs(value) !== ''
  );
}

const isOptionText = value => isFilledText(value, LIMITS.optionLength);

function isListOf(list, isValidItem) {
  // A selection can hold options that the guide has since replaced, in addition to current ones.
  const maxLength = 2 * LIMITS.optionsPerQuestion;
  return (
    Array.isArray(list) && isIntegerBetween(list.length, 1, maxLength) && list.every(isValidItem)
  );
}

const VALUE_VALIDATORS = {
  single: isOptionText,
  multi: value => isListOf(value, isOptionText),
  text: value => isFilledText(value, LIMITS.answerLength),
  yesno: value => typeof value === 'boolean',
  scale: value => isIntegerBetween(value, 1, MAX_SCALE_VALUE),
};

export function isValidAnswerValue(value, {questionType}) {
  return QUESTION_TYPES.includes(questionType) && VALUE_VALIDATORS[questionType](value);
}

export function isValidOptionIdList(optionIds, {questionType, value}) {
  return (
    CHOICE_QUESTION_TYPES.includes(questionType) &&
    isListOf(optionIds, isOptionText) &&
    optionIds.length === [value].flat().length
  );
}

export function isValidAnswerCondition(condition) {
  return (
    isUuid(condition?.questionId) &&
    isListOf(condition.values, value => typeof value === 'boolean' || isOptionText(value))
  );
}

/** Returns the `value` of an answer of `type` that selects `options`. */
export function getSelectionValue(type, options) {
  const labels = options.map(({label}) => label);
  return type === 'multi' ? labels : labels[0];
}

/** Returns the options that an answer selects, as they were shown. Text and scales have none. */
export function getSelectedOptions({questionType, value, optionIds}) {
  if (questionType === 'text' || questionType === 'scale') {
    return [];
  }
  return [value].flat().map((label, index) => ({id: optionIds?.[index] ?? label, label}));
}

/**
 * Returns the payload of `answer.set`.
 * @param {string | number | {id, label}[] | null} input a text, a scale value, the selected
 *   options, or null to clear the answer
 */
export function createAnswerPayload({id, text, type, condition}, input) {
  const payload = {questionId: id, questionText: text, questionType: type, value: input};
  if (Array.isArray(input)) {
    payload.value = getSelectionValue(type, input);
    if (input.some(option => option.id !== option.label)) {
      payload.optionIds = input.map(option => option.id);
    }
  }
  return condition && input !== null ? {...payload, condition} : payload;
}

const VALUE_NORMALIZERS = {
  single: normalizeLine,
  multi: labels => labels.map(label => normalizeLine(label)),
  text: normalizeParagraphs,
};

/** Returns the known properties of an answer or its payload, with normalized text. */
export function normalizeAnswer(answer) {
  const {questionId, questionText, questionType, value, optionIds, condition} = answer;
  return {
    questionId,
    questionText: normalizeLine(questionText),
    questionType,
    value: VALUE_NORMALIZERS[questionType]?.(value) ?? value,
    ...(optionIds && {optionIds}),
    ...(condition && {condition: {questionId: condition.questionId, values: condition.values}}),
  };
}
