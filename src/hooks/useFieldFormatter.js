import {CONTACT_FIELDS, getEnteredValue} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFormatters} from '../i18n';
import {selectMembers} from '../sync';

/** Shows the field keys of `@fairjot/domain`, and their values, in the user's words. */
export function useFieldFormatter() {
  const {t} = useTranslation('sync');
  const {formatDate} = useFormatters();
  const members = useSelector(selectMembers);

  /** An answer or rating carries its own label, so one of `values` supplies it. */
  function getFieldLabel(field, ...values) {
    const record = values.find(value => value?.questionText || value?.criterionName);
    if (record) {
      return record.questionText ?? record.criterionName;
    }
    return t(CONTACT_FIELDS.includes(field) ? `common:fields.${field}` : `otherFields.${field}`);
  }

  function formatFieldValue(field, fieldValue) {
    const value = getEnteredValue(field, fieldValue);
    if (value === null || value === '') {
      return t('emptyValue');
    }
    if (typeof value === 'boolean') {
      return t(value ? 'yes' : 'no');
    }
    if (field === 'assigneeId') {
      return members.find(member => member.id === value)?.displayName ?? t('formerMember');
    }
    if (field === 'dueDate') {
      return formatDate(value);
    }
    return field.startsWith('ratings.')
      ? t('starCount', {count: value})
      : [value].flat().join(', ');
  }

  return {getFieldLabel, formatFieldValue};
}
