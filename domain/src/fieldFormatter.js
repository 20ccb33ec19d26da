import {FIELD_CHOICES} from './contact.js';
import {FOLLOW_UP_FIELD, getEnteredValue} from './leadFields.js';

/**
 * Returns the functions that turn field keys and their values into text. The app and the exports
 * each pass their own wording.
 *
 * @param {object} wording
 * @param {string} wording.emptyValue
 * @param {string} wording.yes
 * @param {string} wording.no
 * @param {string} wording.done Marks a completed follow-up.
 * @param {string} wording.listSeparator Joins the options of a multiple choice.
 * @param {(day: string) => string} wording.formatDay Receives `YYYY-MM-DD`.
 * @param {(starCount: number) => string} wording.formatStars
 * @param {(field: string, code: string) => string} wording.getChoiceLabel See `FIELD_CHOICES`.
 * @param {(memberId: string) => string} wording.getMemberName
 * @param {(property: string) => string} wording.getPropertyLabel
 */
export function createFieldFormatter(wording) {
  /** An answer or rating carries its own label, which outlives the question or criterion. */
  function getFieldLabel(field, ...fieldValues) {
    const recordLabel = fieldValues
      .map(fieldValue => fieldValue?.questionText ?? fieldValue?.criterionName)
      .find(Boolean);
    return recordLabel ?? wording.getPropertyLabel(field);
  }

  function formatValue(value) {
    if (typeof value === 'boolean') {
      return value ? wording.yes : wording.no;
    }
    return Array.isArray(value) ? value.join(wording.listSeparator) : String(value);
  }

  function formatFollowUp({nextStep, assigneeId, dueDate, isFollowUpDone}) {
    const texts = [
      nextStep,
      assigneeId && wording.getMemberName(assigneeId),
      dueDate && wording.formatDay(dueDate),
      isFollowUpDone && wording.done,
    ];
    return texts.filter(Boolean).join(' · ');
  }

  function formatFieldValue(field, fieldValue) {
    const value = getEnteredValue(field, fieldValue);
    if (value === null || value === '') {
      return wording.emptyValue;
    }
    if (field === FOLLOW_UP_FIELD) {
      return formatFollowUp(value);
    }
    if (FIELD_CHOICES[field]) {
      return wording.getChoiceLabel(field, value);
    }
    if (field === 'assigneeId') {
      return wording.getMemberName(value);
    }
    if (field === 'dueDate') {
      return wording.formatDay(value);
    }
    return field.startsWith('ratings.') ? wording.formatStars(value) : formatValue(value);
  }

  return {formatFieldValue, formatValue, getFieldLabel};
}
