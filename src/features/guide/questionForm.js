import {CHOICE_QUESTION_TYPES, LIMITS, normalizeLine} from '@fairjot/domain';
import {array, boolean, object, string} from 'yup';
import {createLineSchema} from '../../forms';
import {upsertQuestion} from './guideEdits';

/** `savedLabel` identifies an option across a rename. It is null for a new option. */
export const EMPTY_OPTION = {label: '', savedLabel: null};

const isFilled = option => normalizeLine(option.label) !== '';

function validateOptions(options, context) {
  const createError = (index, message) =>
    context.createError({path: `options[${index}].label`, message});
  const labels = options.map(option => option.label);
  const duplicateIndex = labels.findIndex(
    (label, index) => label !== '' && labels.indexOf(label) < index,
  );
  if (duplicateIndex !== -1) {
    return createError(duplicateIndex, 'guide:question.duplicateOption');
  }
  return options.some(isFilled) || createError(0, 'guide:question.optionRequired');
}

const optionsSchema = array(
  object({label: createLineSchema(LIMITS.optionLength, {isOptional: true})}),
).test(validateOptions);

export const questionSchema = object({
  text: createLineSchema(LIMITS.questionLength),
  type: string(),
  options: array().when('type', ([type], schema) =>
    CHOICE_QUESTION_TYPES.includes(type) ? optionsSchema : schema,
  ),
  required: boolean(),
  condition: object()
    .nullable()
    .test({
      message: 'guide:condition.valueRequired',
      test: condition => condition === null || condition.values.length > 0,
    }),
});

/** `question` is undefined for a new one. */
export function createFormValues(question) {
  const {text = '', type = 'single', options = [], required = false} = question ?? {};
  const optionRows = options.map(label => ({label, savedLabel: label}));
  return {
    text,
    type,
    options: optionRows.length > 0 ? optionRows : [EMPTY_OPTION, EMPTY_OPTION],
    required,
    condition: question?.condition ?? null,
  };
}

/** Returns the guide with the form's question in it. Blank option rows are left out. */
export function applyFormValues(questions, id, values) {
  const options = CHOICE_QUESTION_TYPES.includes(values.type)
    ? values.options.filter(isFilled)
    : [];
  const question = {...values, id, options: options.map(option => option.label)};
  const newLabels = new Map(options.map(option => [option.savedLabel, option.label]));
  return upsertQuestion(questions, question, newLabels);
}
