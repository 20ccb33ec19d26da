// In version 1 a question kept its id through any edit, and nobody declared an edit a correction.
// Each wording therefore gets its own id. It derives from the record alone, so the server and every
// device agree on it, whichever guide they last saw.
import {getSelectedOptions, normalizeAnswer} from '../answers.js';
import {getAnswerField} from '../leadFields.js';
import {createInitialOptions, getAnswerOptions} from '../questions.js';
import {normalizeLine} from '../text.js';

// The last digits of the UUID become the hash.
const HASH_LENGTH = 8;
const HASH_MODULUS = 4_294_967_291;
const HASH_BASE = 65_599;

const getKeptIdPart = id => id.slice(0, -HASH_LENGTH);

function deriveQuestionId(id, text, type) {
  const hash = Array.from(`${id} ${type} ${normalizeLine(text)}`).reduce(
    (sum, character) => (sum * HASH_BASE + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return getKeptIdPart(id) + hash.toString(16).padStart(HASH_LENGTH, '0');
}

/** An option's label becomes its id, so conditions and answers, which hold labels, still name it. */
export function upgradeQuestions(version1Questions) {
  const newIds = new Map(
    version1Questions.map(({id, text, type}) => [id, deriveQuestionId(id, text, type)]),
  );
  return version1Questions.map(({id, options, condition, ...question}) => ({
    ...question,
    id: newIds.get(id),
    options: createInitialOptions(options),
    condition: condition && {...condition, questionId: newIds.get(condition.questionId)},
  }));
}

function convertAnswer(answer) {
  const questionId = deriveQuestionId(answer.questionId, answer.questionText, answer.questionType);
  return {...answer, ...(answer.value !== null && normalizeAnswer(answer)), questionId};
}

/** True if the lead has answered `question` in a wording or with an option that it no longer has. */
function hasOutdatedAnswer(answers, question) {
  const answer = answers.find(
    ({questionId}) => getKeptIdPart(questionId) === getKeptIdPart(question.id),
  );
  const optionIds = getAnswerOptions(question).map(({id}) => id);
  return (
    answer !== undefined &&
    (answer.questionId !== question.id ||
      getSelectedOptions(answer).some(({id}) => !optionIds.includes(id)))
  );
}

/** Takes the guide's condition as the one that was asked, unless it is evidently newer. */
function addCondition(answer, answers, questions) {
  const condition = questions.find(({id}) => id === answer.questionId)?.condition;
  const source = condition && questions.find(({id}) => id === condition.questionId);
  return source && !hasOutdatedAnswer(answers, source) ? {...answer, condition} : answer;
}

/** Converts the payload of `answer.set`. A text of only invisible characters clears the answer. */
export function upgradeAnswerPayload(payload, questions) {
  const answer = convertAnswer(payload);
  const isEmpty = answer.value === null || answer.value === '';
  return isEmpty ? {...answer, value: null} : addCondition(answer, [], questions);
}

const isAnswerField = field => field.startsWith(getAnswerField(''));

/** Returns a note's `{field, value}` for the answer that it preserves. */
function convertFieldValue(field, value, otherValue) {
  if (!isAnswerField(field)) {
    return {field, value};
  }
  const answer = value && convertAnswer(value);
  const record = answer ?? (otherValue && convertAnswer(otherValue));
  return {field: record ? getAnswerField(record.questionId) : field, value: answer};
}

function convertNote(note) {
  if (note.kind === 'conflict') {
    const {field, losingValue, winningValue} = note.conflict;
    const losing = convertFieldValue(field, losingValue, winningValue);
    const {value} = convertFieldValue(field, winningValue);
    const changes = {field: losing.field, losingValue: losing.value, winningValue: value};
    return {...note, conflict: {...note.conflict, ...changes}};
  }
  if (note.kind === 'merge') {
    const discardedValues = note.discardedValues.map(({field, value}) =>
      convertFieldValue(field, value),
    );
    return {...note, discardedValues};
  }
  return note;
}

/** A cleared answer has no wording of its own, so its write goes to the guide's question. */
function convertWriteField(field, questionIds) {
  const fields = questionIds.map(getAnswerField);
  const isSameQuestion = other => getKeptIdPart(other) === getKeptIdPart(field);
  return (isAnswerField(field) && fields.find(isSameQuestion)) || field;
}

function normalizeSignerName(attachment) {
  return attachment.kind === 'signature'
    ? {...attachment, signerName: normalizeLine(attachment.signerName)}
    : attachment;
}

/**
 * Converts the answers of a version 1 lead, wherever they occur, and normalizes the text that
 * version 1 stored as typed. The lead keeps its version 1 shape.
 */
export function upgradeAnswers(version1Lead, questions) {
  const answers = version1Lead.answers.map(convertAnswer);
  const questionIds = [
    ...answers.map(({questionId}) => questionId),
    ...questions.map(({id}) => id),
  ];
  return {
    ...version1Lead,
    answers: answers.map(answer => addCondition(answer, answers, questions)),
    attachments: version1Lead.attachments.map(normalizeSignerName),
    notes: version1Lead.notes.map(convertNote),
    fieldWrites: Object.fromEntries(
      Object.entries(version1Lead.fieldWrites).map(([field, write]) => [
        convertWriteField(field, questionIds),
        write,
      ]),
    ),
  };
}
