import {MAX_SCALE_VALUE} from '@fairjot/domain';

export function formatAnswerValue(value, t) {
  if (typeof value === 'boolean') {
    return t(value ? 'common:yes' : 'common:no');
  }
  if (typeof value === 'number') {
    return t('conversation:questionnaire.scaleValue', {value, max: MAX_SCALE_VALUE});
  }
  return [value].flat().join(', ');
}
