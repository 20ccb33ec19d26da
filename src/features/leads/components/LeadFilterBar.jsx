import {FORMER_MEMBERS, hasActiveFilter, MIN_SCORE_OPTIONS} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip, ChipRow} from '../../../design-system';
import {CalendarClock, Star} from '../../../design-system/icons';
import {useMemberName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectMembers} from '../../../sync';
import {selectCanSeeMemberFigures, selectMembersByName} from '../../team';
import {NO_FILTERS} from '../listQuery';
import AnswerChip from './AnswerChip';
import SelectChip from './SelectChip';

// Each chip is memoized, so that a tap renders only the chips that it changes. Their `onChange`
// takes the filter's name and value.

const ToggleChip = memo(function ToggleChip({name, isSelected = false, icon, onChange}) {
  const {t} = useTranslation('leads');
  return (
    <Chip
      role="checkbox"
      icon={icon}
      label={t(`filters.${name}`)}
      isSelected={isSelected}
      onPress={() => onChange(name, isSelected ? undefined : true)}
    />
  );
});

const ScoreChip = memo(function ScoreChip({minScore, onChange}) {
  const {t} = useTranslation('leads');
  return (
    <SelectChip
      label={minScore ? t('filters.ratingFrom', {score: minScore}) : t('filters.rating')}
      title={t('filters.ratingTitle')}
      options={[
        {value: undefined, label: t('filters.anyRating')},
        ...MIN_SCORE_OPTIONS.map(score => ({
          value: score,
          label: t('filters.ratingOption', {score}),
        })),
      ]}
      value={minScore}
      onSelect={score => onChange('minScore', score)}
    />
  );
});

const MemberChip = memo(function MemberChip({memberId, onChange}) {
  const {t} = useTranslation('leads');
  const getMemberName = useMemberName();
  const activeMembers = useSelector(selectMembersByName);
  const memberCount = useSelector(selectMembers).length;
  const canSeeMemberFigures = useSelector(selectCanSeeMemberFigures);
  const getLabel = id => (id === FORMER_MEMBERS ? t('filters.formerMembers') : getMemberName(id));
  const formerIds = memberCount > activeMembers.length ? [FORMER_MEMBERS] : [];
  // The list counts the chosen member's leads, which is a figure per person.
  const ids = canSeeMemberFigures ? [...activeMembers.map(({id}) => id), ...formerIds] : [];

  if (ids.length <= 1 && !memberId) {
    return null;
  }
  return (
    <SelectChip
      label={memberId ? getLabel(memberId) : t('filters.member')}
      title={t('filters.memberTitle')}
      options={[
        {value: undefined, label: t('filters.anyMember')},
        ...ids.map(id => ({value: id, label: getLabel(id)})),
      ]}
      value={memberId}
      onSelect={id => onChange('memberId', id)}
    />
  );
});

const FollowUpsChip = memo(function FollowUpsChip() {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  return (
    <Chip
      icon={CalendarClock}
      label={t('filters.myFollowUps')}
      onPress={() => navigation.navigate(ROUTES.MY_FOLLOW_UPS)}
    />
  );
});

/** `onChange` is the state setter of `filters`. */
function LeadFilterBar({eventId, filters, onChange}) {
  const {t} = useTranslation('leads');
  const setFilter = useCallback(
    (name, value) => onChange(previousFilters => ({...previousFilters, [name]: value})),
    [onChange],
  );

  return (
    <ChipRow>
      <Chip
        label={t('all')}
        isSelected={!hasActiveFilter(filters)}
        onPress={() => onChange(NO_FILTERS)}
      />
      <ToggleChip name="mine" isSelected={filters.mine} onChange={setFilter} />
      <ToggleChip
        name="favorites"
        icon={Star}
        isSelected={filters.favorites}
        onChange={setFilter}
      />
      <ScoreChip minScore={filters.minScore} onChange={setFilter} />
      <MemberChip memberId={filters.memberId} onChange={setFilter} />
      <AnswerChip eventId={eventId} answer={filters.answer} onChange={setFilter} />
      <FollowUpsChip />
    </ChipRow>
  );
}

export default memo(LeadFilterBar);
