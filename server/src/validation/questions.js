import {CHOICE_QUESTION_TYPES, listGuideErrors} from '@fairjot/domain';
import {assertNoErrors, cleanLine} from './fields.js';

function normalizeQuestion({id, text, type, options = [], required = false, condition}) {
  const choiceOptions = CHOICE_QUESTION_TYPES.includes(type) ? options : [];
  const cleanId = value => (typeof value === 'string' ? cleanLine(value) : value);
  return {
    id,
    text: cleanLine(text),
    type,
    options: choiceOptions.map(option => ({
      id: cleanId(option.id),
      label: cleanLine(option.label),
    })),
    required,
    condition: condition
      ? {questionId: condition.questionId, values: [...new Set(condition.values.map(cleanId))]}
      : null,
  };
}

export function parseQuestions(questions) {
  const normalizedQuestions = questions.map(normalizeQuestion);
  assertNoErrors(listGuideErrors(normalizedQuestions));
  return normalizedQuestions;
}
