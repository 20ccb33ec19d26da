// The rules that the server's validation and the app's forms share. Each `list…Errors` function
// takes normalized values and returns `{field, code}` items, where `field` is a dotted path.
import {listConsentLanguages} from './consentForm.js';
import {countDaysBetween} from './dates.js';
import {isDate, isIntegerBetween} from './formats.js';
import {LIMITS} from './limits.js';
import {CHOICE_QUESTION_TYPES, getAnswerOptions} from './questions.js';
import {exceedsLength} from './text.js';

// PostgreSQL has no year 0, and a year such as 0027 is a typing error.
const MIN_DATE = '1970-01-01';

function listErrors(codesByField) {
  return Object.entries(codesByField)
    .filter(([, code]) => code !== null)
    .map(([field, code]) => ({field, code}));
}

function getTextError(text, maxLength) {
  if (text === '') {
    return 'REQUIRED';
  }
  return exceedsLength(text, maxLength) ? 'TOO_LONG' : null;
}

function getDateError(date) {
  return isDate(date) && date >= MIN_DATE ? null : 'INVALID_DATE';
}

function getDurationError(startDate, endDate) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1) {
    return 'END_BEFORE_START';
  }
  return dayCount > LIMITS.eventDays ? 'EVENT_TOO_LONG' : null;
}

function getListError(records, maxCount) {
  if (records.length > maxCount) {
    return 'LIMIT_EXCEEDED';
  }
  return new Set(records.map(({id}) => id)).size < records.length ? 'DUPLICATE_ID' : null;
}

/** Checks the list as a whole first, which bounds the work on its items. */
function listRecordErrors(field, records, maxCount, listItemErrors) {
  const code = getListError(records, maxCount);
  if (code) {
    return [{field, code}];
  }
  return records.flatMap((record, index) =>
    listItemErrors(record, records.slice(0, index)).map(error => ({
      ...error,
      field: `${field}.${index}.${error.field}`,
    })),
  );
}

export function listEventErrors({name, startDate, endDate}) {
  return listErrors({
    name: getTextError(name, LIMITS.nameLength),
    startDate: getDateError(startDate),
    endDate: getDateError(endDate) ?? getDurationError(startDate, endDate),
  });
}

function listOptionErrors({id, label}, earlierOptions) {
  const isDuplicate = earlierOptions.some(option => option.label === label);
  return listErrors({
    label: getTextError(label, LIMITS.optionLength) ?? (isDuplicate ? 'DUPLICATE_OPTION' : null),
    id: getTextError(id, LIMITS.optionLength),
  });
}

function getConditionError({questionId, values}, earlierQuestions) {
  const source = earlierQuestions.find(({id}) => id === questionId);
  const optionIds = source ? getAnswerOptions(source).map(({id}) => id) : [];
  if (optionIds.length === 0 || !values.every(value => optionIds.includes(value))) {
    return 'INVALID_CONDITION';
  }
  return values.length === 0 ? 'CONDITION_VALUE_REQUIRED' : null;
}

/** A condition can name only one of `earlierQuestions`. */
export function listQuestionErrors({text, type, options, condition}, earlierQuestions) {
  const lacksOptions = CHOICE_QUESTION_TYPES.includes(type) && options.length === 0;
  return [
    ...listErrors({
      text: getTextError(text, LIMITS.questionLength),
      options: lacksOptions ? 'OPTION_REQUIRED' : null,
      condition: condition ? getConditionError(condition, earlierQuestions) : null,
    }),
    ...listRecordErrors('options', options, LIMITS.optionsPerQuestion, listOptionErrors),
  ];
}

export function listGuideErrors(questions) {
  return listRecordErrors('questions', questions, LIMITS.questionsPerEvent, listQuestionErrors);
}

function listCriterionErrors({name, weight}, earlierCriteria) {
  const isDuplicate = earlierCriteria.some(
    criterion => criterion.name.toLowerCase() === name.toLowerCase(),
  );
  return listErrors({
    name: getTextError(name, LIMITS.nameLength) ?? (isDuplicate ? 'DUPLICATE_CRITERION' : null),
    weight: isIntegerBetween(weight, 1, LIMITS.criterionWeight) ? null : 'VALIDATION_FAILED',
  });
}

export function listCriteriaErrors(criteria) {
  return listRecordErrors('criteria', criteria, LIMITS.criteriaPerTeam, listCriterionErrors);
}

function listTextErrors(field, texts, languages, maxLength) {
  return Object.entries(texts)
    .filter(([language, text]) => languages.includes(language) || text !== '')
    .map(([language, text]) => ({
      field: `${field}.${language}`,
      code: getTextError(text, maxLength),
    }))
    .filter(({code}) => code !== null);
}

/** A purpose needs a text in each of `languages`. */
function listPurposeErrors({name, texts}, otherPurposes, languages) {
  const isDuplicate = otherPurposes.some(other => other.name.toLowerCase() === name.toLowerCase());
  return [
    ...listErrors({
      name:
        getTextError(name, LIMITS.purposeNameLength) ?? (isDuplicate ? 'DUPLICATE_PURPOSE' : null),
    }),
    ...listTextErrors('texts', texts, languages, LIMITS.purposeTextLength),
  ];
}

export function listConsentErrors({consentTexts, consentPurposes}) {
  const languages = listConsentLanguages({consentTexts});
  const requiredLanguages = languages.length > 0 ? languages : Object.keys(consentTexts);
  return [
    ...listTextErrors('consentTexts', consentTexts, requiredLanguages, LIMITS.consentTextLength),
    ...listRecordErrors(
      'consentPurposes',
      consentPurposes,
      LIMITS.purposesPerTeam,
      (purpose, earlierPurposes) => listPurposeErrors(purpose, earlierPurposes, languages),
    ),
  ];
}
