import {isRated} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectCriteria} from '../../../../sync';
import {RatingCard, useAutoAdvance} from '../../../conversation';
import StageScreen from './StageScreen';

// Long enough to read the score, and to correct a missed star.
const ADVANCE_DELAY_MS = 900;

/** Advances once every criterion is rated, unless the member has come to change a full rating. */
export default function RatingStage({lead, stage, flow}) {
  const {t} = useTranslation('report');
  const criteria = useSelector(selectCriteria);
  const isFullyRated = criteria.every(criterion => isRated(lead.ratings, [criterion]));
  const [isCorrection] = useState(isFullyRated);
  const {scheduleAdvance} = useAutoAdvance(
    () => isFullyRated && !isCorrection && flow.onNext?.(),
    ADVANCE_DELAY_MS,
  );

  return (
    <StageScreen flow={flow} title={t('rating.prompt')} hasInput={stage.isDone}>
      <RatingCard lead={lead} onSaved={scheduleAdvance} />
    </StageScreen>
  );
}
