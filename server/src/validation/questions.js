import {
  CHOICE_QUESTION_TYPES,
  CONDITION_QUESTION_TYPES,
  getAnswerOptions,
  LIMITS,
} from '@fairjot/domain';
import {assertDistinct, assertField, assertItemCount, parseLine} from './fields.js';

function parseOption(field, label) {
  return parseLine(field, label, {maxLength: LIMITS.optionLength});
}

function parseOptions(field, {type, options = []}) {
  if (!CHOICE_QUESTION_TYPES.includes(type)) {
    return [];
  }
  assertField(options.length > 0, field, `must not be empty for type "${type}"`);
  assertItemCount(field, options, LIMITS.optionsPerQuestion);
  const labels = options.map((label, index) => parseOption(`${field}.${index}`, label));
  // An answer stores the label, so two equal labels would be indistinguishable.
  assertDistinct(field, labels);
  return labels;
}

function parseCondition(field, condition, earlierQuestions) {
  if (!condition) {
    return null;
  }
  const source = earlierQuestions.find(question => question.id === condition.questionId);
  assertField(
    CONDITION_QUESTION_TYPES.includes(source?.type),
    `${field}.questionId`,
    'must be an earlier choice or yes/no question',
  );
  const possibleValues = getAnswerOptions(source);
  const values = condition.values.map(value =>
    typeof value === 'string' ? parseOption(`${field}.values`, value) : value,
  );
  assertField(
    values.length > 0 && values.every(value => possibleValues.includes(value)),
    `${field}.values`,
    'must list possible answers to that question',
  );
  return {questionId: source.id, values: [...new Set(values)]};
}

export function parseQuestions(questions) {
  assertItemCount('questions', questions, LIMITS.questionsPerEvent);
  assertDistinct(
    'questions',
    questions.map(question => question.id),
  );
  const parsedQuestions = [];
  for (const [index, question] of questions.entries()) {
    const field = `questions.${index}`;
    parsedQuestions.push({
      id: question.id,
      text: parseLine(`${field}.text`, question.text, {maxLength: LIMITS.questionLength}),
      type: question.type,
      options: parseOptions(`${field}.options`, question),
      required: question.required ?? false,
      condition: parseCondition(`${field}.condition`, question.condition, parsedQuestions),
    });
  }
  return parsedQuestions;
}
