import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Star from 'lucide-react-native/icons/star';
import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SelectSheet} from '../../../design-system';
import {hasActiveFilter, NO_FILTERS} from '../listQuery';

const MIN_SCORES = [90, 75, 50, 25];

function LeadFilterBar({filters, unreviewedCount, onChange}) {
  const {t} = useTranslation('leads');
  const scrollRef = useRef(null);
  const [isScoreSheetOpen, setIsScoreSheetOpen] = useState(false);
  const {minScore, toReview, myFollowUps, needsFollowUp} = filters;

  // Other screens switch on these chips, which can lie outside the viewport.
  useEffect(() => {
    if (toReview || myFollowUps) {
      scrollRef.current.scrollToEnd();
    } else if (needsFollowUp) {
      scrollRef.current.scrollTo({x: 0});
    }
  }, [toReview, myFollowUps, needsFollowUp]);

  const getToggleProps = name => ({
    role: 'checkbox',
    label: t(`filters.${name}`),
    isSelected: filters[name],
    onPress: () => onChange({...filters, [name]: !filters[name]}),
  });

  return (
    <>
      <ChipRow ref={scrollRef}>
        <Chip
          label={t('all')}
          isSelected={!hasActiveFilter(filters)}
          onPress={() => onChange(NO_FILTERS)}
        />
        {filters.needsFollowUp && <Chip {...getToggleProps('needsFollowUp')} />}
        <Chip {...getToggleProps('mine')} />
        <Chip {...getToggleProps('favorites')} icon={Star} />
        <Chip
          hasChevron
          label={minScore > 0 ? t('filters.ratingFrom', {score: minScore}) : t('filters.rating')}
          isSelected={minScore > 0}
          onPress={() => setIsScoreSheetOpen(true)}
        />
        <Chip
          {...getToggleProps('toReview')}
          icon={Eye}
          label={[t('filters.toReview'), unreviewedCount].filter(Boolean).join(' · ')}
        />
        <Chip {...getToggleProps('myFollowUps')} icon={CalendarClock} />
      </ChipRow>
      <SelectSheet
        isOpen={isScoreSheetOpen}
        title={t('filters.ratingTitle')}
        options={[
          {value: 0, label: t('filters.anyRating')},
          ...MIN_SCORES.map(score => ({value: score, label: t('filters.ratingOption', {score})})),
        ]}
        value={minScore}
        onSelect={score => onChange({...filters, minScore: score})}
        onClose={() => setIsScoreSheetOpen(false)}
      />
    </>
  );
}

export default memo(LeadFilterBar);
