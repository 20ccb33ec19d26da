// Only an admin can tell whether changed wording corrects a question, option, criterion or purpose,
// or means something new. Any saved one can have answers, because devices hold unsent ones.
import {createOptionId} from './questions.js';

/** @typedef {{kind: 'question' | 'option' | 'criterion' | 'purpose', id: string, before: string, after: string}} Rewording */

function listRewordings(kind, property, savedItems, editedItems) {
  return editedItems.flatMap(({id, [property]: after}) => {
    const before = savedItems.find(item => item.id === id)?.[property] ?? after;
    return before === after ? [] : [{kind, id, before, after}];
  });
}

/** Also true after a replacement that was not saved and has been typed back. */
function isSameQuestion(savedQuestion, {id, text, type}) {
  return type === savedQuestion.type && (id === savedQuestion.id || text === savedQuestion.text);
}

/** @returns {Rewording[]} none for a changed type, which is always new */
export function listQuestionRewordings(savedQuestion, question) {
  if (!isSameQuestion(savedQuestion, question)) {
    return [];
  }
  return [
    ...listRewordings('question', 'text', [savedQuestion], [question]),
    ...listRewordings('option', 'label', savedQuestion.options, question.options),
  ];
}

/** @returns {Rewording[]} */
export function listCriterionRewordings(savedCriteria, criteria) {
  return listRewordings('criterion', 'name', savedCriteria, criteria);
}

/** @returns {Rewording[]} one per purpose. An added or removed translation is no rewording */
export function listPurposeRewordings(savedPurposes, purposes) {
  return purposes.flatMap(({id, texts}) => {
    const savedTexts = savedPurposes.find(purpose => purpose.id === id)?.texts ?? texts;
    return Object.entries(texts)
      .map(([language, after]) => ({kind: 'purpose', id, before: savedTexts[language], after}))
      .filter(({before, after}) => before !== '' && after !== '' && before !== after)
      .slice(0, 1);
  });
}

/** Returns `question` with a new id for itself and each option that `newMeaningIds` lists. */
export function assignQuestionIds(savedQuestion, question, newMeaningIds, createId) {
  const isNew = !isSameQuestion(savedQuestion, question) || newMeaningIds.includes(question.id);
  return {
    ...question,
    id: isNew ? createId() : savedQuestion.id,
    options: question.options.map(option =>
      newMeaningIds.includes(option.id) ? {...option, id: createOptionId(createId)} : option,
    ),
  };
}

/**
 * Returns `criteria` with a new id for each that `newMeaningIds` lists. A criterion that was
 * removed and added again under the same name gets its id, and with it its ratings, back.
 */
export function assignCriterionIds(savedCriteria, criteria, newMeaningIds, createId) {
  const removedCriteria = savedCriteria.filter(saved => !criteria.some(({id}) => id === saved.id));
  return criteria.map(criterion => {
    if (newMeaningIds.includes(criterion.id)) {
      return {...criterion, id: createId()};
    }
    const isAdded = !savedCriteria.some(({id}) => id === criterion.id);
    const removedCriterion = removedCriteria.find(({name}) => name === criterion.name);
    return isAdded && removedCriterion ? {...criterion, id: removedCriterion.id} : criterion;
  });
}
