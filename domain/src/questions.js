// The id of a question or option stands for its meaning. A corrected wording keeps the id, and
// anything that asks something new gets a new one.

export const QUESTION_TYPES = Object.freeze(['single', 'multi', 'text', 'yesno', 'scale']);
/** The types that have options. */
export const CHOICE_QUESTION_TYPES = Object.freeze(['single', 'multi']);
export const MAX_SCALE_VALUE = 5;

const OPTION_ID_LENGTH = 8;
const YES_NO_OPTIONS = Object.freeze([true, false].map(value => ({id: value, label: value})));

/**
 * Returns the `{id, label}` items that a member chooses from, and whose ids a condition can name.
 * Those of a yes/no question hold a boolean in both properties.
 */
export function getAnswerOptions({type, options}) {
  if (type === 'yesno') {
    return YES_NO_OPTIONS;
  }
  return CHOICE_QUESTION_TYPES.includes(type) ? options : [];
}

/** Shortens a UUID from `createId`: answers store the id, which only its question must keep unique. */
export function createOptionId(createId) {
  return createId().slice(0, OPTION_ID_LENGTH);
}

/** Only for a question that has never been saved, where no label can have had another meaning. */
export function createInitialOptions(labels) {
  return labels.map(label => ({id: label, label}));
}

/** Points the conditions on `question` at `successor`, whose options are in the same order. */
function redirectConditions(questions, question, successor) {
  const successorOptions = getAnswerOptions(successor);
  const newIds = new Map(
    getAnswerOptions(question).map(({id}, index) => [id, successorOptions[index].id]),
  );
  const redirectCondition = ({values}) => ({
    questionId: successor.id,
    values: values.map(id => newIds.get(id)),
  });
  return questions.map(other =>
    other.condition?.questionId === question.id
      ? {...other, condition: redirectCondition(other.condition)}
      : other,
  );
}

function copyQuestion({text, type, options, required, condition}, identicalQuestion, createId) {
  const getOptionId = label =>
    identicalQuestion?.options.find(option => option.label === label)?.id ??
    createOptionId(createId);
  return {
    id: identicalQuestion?.id ?? createId(),
    text,
    type,
    options: options.map(({label}) => ({id: getOptionId(label), label})),
    required,
    condition,
  };
}

/**
 * Returns a copy of `questions` that replaces `replacedQuestions`. A question or option that both
 * guides word alike keeps its id, and with it its answers. The others get an id from `createId`.
 */
export function copyQuestions(questions, replacedQuestions, createId) {
  let remainingQuestions = questions;
  const copies = [];
  while (remainingQuestions.length > 0) {
    const [question, ...laterQuestions] = remainingQuestions;
    const identicalQuestion = replacedQuestions.find(
      ({id, text, type}) =>
        text === question.text && type === question.type && !copies.some(copy => copy.id === id),
    );
    const copy = copyQuestion(question, identicalQuestion, createId);
    copies.push(copy);
    remainingQuestions = redirectConditions(laterQuestions, question, copy);
  }
  return copies;
}
