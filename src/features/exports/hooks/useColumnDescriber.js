import {findCrmQuestion, getCrmConstant} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';

export function getSourceLabel(t, source) {
  return t([`exports:crm.sources.${source}`, `common:fields.${source}`]);
}

/** Returns `describeColumn(preset, column)`, which says what the column holds at this event. */
export function useColumnDescriber(eventId, questions) {
  const {t} = useTranslation('exports');
  return function describeColumn(preset, column) {
    if (column.source === 'constant') {
      const value = getCrmConstant(preset, column, eventId);
      return value ? t('crm.column.constant', {value}) : t('crm.column.noConstant');
    }
    if (column.source === 'answer') {
      const question = findCrmQuestion(column, eventId, questions);
      return question?.text ?? t('crm.column.notAsked', {text: column.questionText});
    }
    return getSourceLabel(t, column.source);
  };
}
