import {
  CHOICE_QUESTION_TYPES,
  createOptionId,
  listQuestionErrors,
  normalizeLine,
} from '@fairjot/domain';
import {v4 as createUuid} from 'uuid';
import {array, object} from 'yup';
import {lineSchema, withDomainRules} from '../../forms';

export const createEmptyOption = () => ({id: createOptionId(createUuid), label: ''});
export const createEmptyOptions = () => [createEmptyOption(), createEmptyOption()];

export function createEmptyQuestion() {
  const question = {id: createUuid(), text: '', type: 'single'};
  return {...question, options: createEmptyOptions(), required: false, condition: null};
}

/** Leaves out blank option rows, and all rows if the type has no options. */
export function convertToQuestion(values) {
  const rows = CHOICE_QUESTION_TYPES.includes(values.type) ? values.options : [];
  return {...values, options: rows.filter(({label}) => normalizeLine(label) !== '')};
}

/** The rules count filled options, while the form shows each error in one of all its rows. */
function listFormErrors(values, earlierQuestions) {
  const question = convertToQuestion(values);
  return listQuestionErrors(question, earlierQuestions).map(({field, code}) => {
    const [name, optionIndex] = field.split('.');
    const rowIndex = optionIndex ? values.options.indexOf(question.options[optionIndex]) : 0;
    return {field: name === 'options' ? `options.${rowIndex}.label` : field, code};
  });
}

export function createQuestionSchema(earlierQuestions) {
  return withDomainRules(
    object({text: lineSchema, options: array(object({label: lineSchema}))}),
    values => listFormErrors(values, earlierQuestions),
  );
}
