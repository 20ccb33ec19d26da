import {calculateScore} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getScoreTone} from '../../../components';
import {Badge} from '../../../design-system';
import {selectCriteria} from '../../../sync';

/** Renders nothing for a lead without a rating. */
export default function ScoreBadge({lead}) {
  const {t} = useTranslation('leads');
  const score = calculateScore(lead.ratings, useSelector(selectCriteria));
  if (score === 0) {
    return null;
  }
  return (
    <Badge
      role="img"
      aria-label={t('score', {score})}
      tone={getScoreTone(score)}
      label={String(score)}
    />
  );
}
