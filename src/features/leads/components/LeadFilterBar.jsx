import {MIN_SCORE_OPTIONS} from '@fairjot/domain';
import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SelectSheet} from '../../../design-system';
import {CalendarClock, Eye, Star} from '../../../design-system/icons';
import {hasActiveFilter, NO_FILTERS} from '../listQuery';

/** Memoized, so that a tap renders only the chip that it changes. A `count` follows the label. */
const ToggleChip = memo(function ToggleChip({name, count, isSelected, icon, onChange}) {
  const {t} = useTranslation('leads');
  return (
    <Chip
      role="checkbox"
      icon={icon}
      label={[t(`filters.${name}`), count].filter(Boolean).join(' · ')}
      isSelected={isSelected}
      onPress={() => onChange(filters => ({...filters, [name]: !isSelected}))}
    />
  );
});

const ScoreChip = memo(function ScoreChip({minScore, onChange}) {
  const {t} = useTranslation('leads');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        hasChevron
        label={minScore > 0 ? t('filters.ratingFrom', {score: minScore}) : t('filters.rating')}
        isSelected={minScore > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        isOpen={isSheetOpen}
        title={t('filters.ratingTitle')}
        options={[
          {value: 0, label: t('filters.anyRating')},
          ...MIN_SCORE_OPTIONS.map(score => ({
            value: score,
            label: t('filters.ratingOption', {score}),
          })),
        ]}
        value={minScore}
        onSelect={score => onChange(filters => ({...filters, minScore: score}))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});

/** `onChange` is the state setter of `filters`. */
function LeadFilterBar({filters, unreviewedCount, onChange}) {
  const {t} = useTranslation('leads');
  const scrollRef = useRef(null);
  const {minScore, toReview, myFollowUps, needsFollowUp} = filters;

  // Other screens switch on these chips, which can lie outside the viewport.
  useEffect(() => {
    if (toReview || myFollowUps) {
      scrollRef.current.scrollToEnd();
    } else if (needsFollowUp) {
      scrollRef.current.scrollTo({x: 0});
    }
  }, [toReview, myFollowUps, needsFollowUp]);

  const getToggleProps = name => ({name, isSelected: filters[name], onChange});

  return (
    <ChipRow ref={scrollRef}>
      <Chip
        label={t('all')}
        isSelected={!hasActiveFilter(filters)}
        onPress={() => onChange(NO_FILTERS)}
      />
      {needsFollowUp && <ToggleChip {...getToggleProps('needsFollowUp')} />}
      <ToggleChip {...getToggleProps('mine')} />
      <ToggleChip {...getToggleProps('favorites')} icon={Star} />
      <ScoreChip minScore={minScore} onChange={onChange} />
      <ToggleChip {...getToggleProps('toReview')} icon={Eye} count={unreviewedCount} />
      <ToggleChip {...getToggleProps('myFollowUps')} icon={CalendarClock} />
    </ChipRow>
  );
}

export default memo(LeadFilterBar);
