import {getAnswerOptions} from '@fairjot/domain';
import {formatAnswerValue} from '../conversation';

/** `t` translates the namespace 'guide'. A former condition can name what `questions` now lacks. */
export function formatCondition(condition, questions, t) {
  if (!condition) {
    return t('condition.always');
  }
  const source = questions.find(({id}) => id === condition.questionId);
  const labels = (source ? getAnswerOptions(source) : [])
    .filter(({id}) => condition.values.includes(id))
    .map(({label}) => formatAnswerValue(label, t));
  return labels.length > 0
    ? t('condition.summary', {question: source.text, answers: labels.join(' / ')})
    : t('condition.removedSource');
}
