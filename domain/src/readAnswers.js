import {getSelectedOptions, getSelectionValue} from './answers.js';
import {getAnswerOptions} from './questions.js';

/**
 * @typedef {object} AnswerReading an answer as screens, exports and charts show it
 * @property {string} questionId
 * @property {string} text the guide's wording, or the answer's own if the guide lacks the question
 * @property {string} type
 * @property {string | string[] | number | boolean} value with corrected labels
 * @property {{id, label, isRetired}[]} options the selected ones; the guide lacks a retired one
 * @property {boolean} isInGuide
 * @property {'current' | 'retired' | 'withdrawn'} status `retired`: the guide has changed, and no
 *   longer asks this lead the question. `withdrawn`: the answer that it depends on says otherwise,
 *   so no table or chart counts it.
 */

function resolveOptions(answer, question) {
  const guideOptions = question ? getAnswerOptions(question) : [];
  const options = getSelectedOptions(answer).map(shownOption => {
    const guideOption =
      guideOptions.find(({id}) => id === shownOption.id) ??
      guideOptions.find(({label}) => label === shownOption.label);
    return {...(guideOption ?? shownOption), isRetired: !guideOption};
  });
  return [...new Map(options.map(option => [option.label, option])).values()];
}

function createEntry(answer, questions) {
  const question = questions.find(
    ({id, type}) => id === answer.questionId && type === answer.questionType,
  );
  return {answer, question, options: resolveOptions(answer, question)};
}

function isConditionMet({values}, sourceEntry) {
  return sourceEntry?.options.some(({id}) => values.includes(id)) ?? false;
}

/** A hidden question hides its dependents. */
function listVisibleQuestions(questions, getEntry) {
  const visibleQuestions = [];
  const isShown = condition =>
    visibleQuestions.some(({id}) => id === condition.questionId) &&
    isConditionMet(condition, getEntry(condition.questionId));
  for (const question of questions) {
    if (!question.condition || isShown(question.condition)) {
      visibleQuestions.push(question);
    }
  }
  return visibleQuestions;
}

const findAnswer = (answers, id) => answers.find(answer => answer.questionId === id);

/** Returns the questions that block Finish. It interprets only the answers that conditions name. */
export function listMissingQuestions(answers, questions) {
  const isMissing = ({id, type, required}) =>
    required && findAnswer(answers, id)?.questionType !== type;
  function getEntry(id) {
    const answer = findAnswer(answers, id);
    return answer && createEntry(answer, questions);
  }
  return questions.some(isMissing)
    ? listVisibleQuestions(questions, getEntry).filter(isMissing)
    : [];
}

function isAskedConditionRevoked({condition}, entriesById) {
  const source = entriesById.get(condition.questionId);
  // An option that was removed and added again has two ids, and the condition can name either.
  const options = source ? [...source.options, ...getSelectedOptions(source.answer)] : [];
  return !isConditionMet(condition, {options});
}

/** The guide's condition can be newer than the answers, so a missing answer contradicts nothing. */
function isGuideConditionContradicted({condition}, entriesById) {
  const source = entriesById.get(condition.questionId);
  const isUpToDate = source?.options.every(option => !option.isRetired) ?? false;
  return isUpToDate && !isConditionMet(condition, source);
}

function isWithdrawn({answer, question}, entriesById, withdrawnIds) {
  const conditions = [answer.condition, question?.condition].filter(Boolean);
  return (
    conditions.some(({questionId}) => withdrawnIds.has(questionId)) ||
    (answer.condition && isAskedConditionRevoked(answer, entriesById)) ||
    (question?.condition && isGuideConditionContradicted(question, entriesById))
  );
}

/** Repeats until nothing changes, because a withdrawn answer withdraws its dependents. */
function findWithdrawnIds(hiddenEntries, entriesById) {
  const withdrawnIds = new Set();
  let previousCount;
  do {
    previousCount = withdrawnIds.size;
    hiddenEntries
      .filter(entry => isWithdrawn(entry, entriesById, withdrawnIds))
      .forEach(entry => withdrawnIds.add(entry.answer.questionId));
  } while (withdrawnIds.size > previousCount);
  return withdrawnIds;
}

function createReading({answer, question, options}, status) {
  const {questionId, questionText, questionType: type, value} = answer;
  return {
    questionId,
    text: question?.text ?? questionText,
    type,
    value: options.length > 0 ? getSelectionValue(type, options) : value,
    options,
    isInGuide: question !== undefined,
    status,
  };
}

/**
 * Interprets a lead's `answers` against its event's ordered `questions`.
 * @returns {{readings: AnswerReading[], visibleQuestions: object[], missingQuestions: object[]}}
 *   `readings` starts with the current answers, in guide order. `missingQuestions` block Finish.
 */
export function readAnswers(answers, questions) {
  const entries = answers.map(answer => createEntry(answer, questions));
  const entriesById = new Map(entries.map(entry => [entry.answer.questionId, entry]));
  const visibleQuestions = listVisibleQuestions(questions, id => entriesById.get(id));
  const isAnswered = question => entriesById.get(question.id)?.question === question;
  const currentEntries = visibleQuestions.filter(isAnswered).map(({id}) => entriesById.get(id));
  const hiddenEntries = entries.filter(entry => !currentEntries.includes(entry));
  const withdrawnIds = findWithdrawnIds(hiddenEntries, entriesById);
  return {
    readings: [
      ...currentEntries.map(entry => createReading(entry, 'current')),
      ...hiddenEntries.map(entry =>
        createReading(entry, withdrawnIds.has(entry.answer.questionId) ? 'withdrawn' : 'retired'),
      ),
    ],
    visibleQuestions,
    missingQuestions: listMissingQuestions(answers, questions),
  };
}

/** Returns the reading of one answer, or null. Only a condition makes it depend on the others. */
export function readAnswer(answers, questions, questionId) {
  const answer = findAnswer(answers, questionId);
  if (!answer) {
    return null;
  }
  const entry = createEntry(answer, questions);
  if (answer.condition || entry.question?.condition) {
    return readAnswers(answers, questions).readings.find(item => item.questionId === questionId);
  }
  return createReading(entry, entry.question ? 'current' : 'retired');
}

/** Returns the reading of the current answer to a visible question, or null. */
export function findCurrentReading(readings, questionId) {
  return (
    readings.find(reading => reading.questionId === questionId && reading.status === 'current') ??
    null
  );
}
