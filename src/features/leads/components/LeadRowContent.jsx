import {getDisplayName, getFullName} from '@fairjot/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CardThumbnail} from '../../../components';
import {Avatar, spacing, Text, useTheme} from '../../../design-system';
import {Star} from '../../../design-system/icons';
import {selectEventQuestions} from '../../../sync';
import CheckMark from '../multiSelection/CheckMark';
import LeadRowBadges from './LeadRowBadges';
import RecognitionLine from './RecognitionLine';

const AVATAR_SIZE = 40;

const StarIcon = memo(function StarIcon() {
  const {colors} = useTheme();
  return <Star size={14} color={colors.star} fill={colors.star} />;
});

// Hidden instead of unmounted, since a recycled row would otherwise create the SVG views anew.
const FavoriteMark = memo(function FavoriteMark({label, isFavorite}) {
  return (
    <View accessible role="img" aria-label={label} style={!isFavorite && styles.hidden}>
      <StarIcon />
    </View>
  );
});

/** Names the field that matches `search`, unless the row already shows it. */
function MatchedDetail({lead, search}) {
  const {t} = useTranslation('leads');
  const questions = useSelector(state => selectEventQuestions(state, lead.eventId));
  const detail = search.findMatchedDetail(lead, questions);
  if (!detail) {
    return null;
  }
  const {field, questionText, text} = detail;
  return (
    <View style={styles.line}>
      <Text variant="captionStrong" color="primaryText" numberOfLines={1} style={styles.label}>
        {questionText ?? t([`common:fields.${field}`, `list.matchedFields.${field}`])}
      </Text>
      <Text variant="caption" numberOfLines={1} style={styles.excerpt}>
        {text}
      </Text>
    </View>
  );
}

/** `getName` and `isMarkedIncomplete` take the lead. `search` is null without a query. */
export default function LeadRowContent({
  lead,
  search,
  getName,
  getMemberName,
  formatAge,
  isMarkedIncomplete,
  isChecked,
  favoriteLabel,
}) {
  const name = getName(lead);
  const isUnnamed = getDisplayName(lead) === '';
  const picture = isUnnamed ? (
    <CardThumbnail lead={lead} width={AVATAR_SIZE} height={AVATAR_SIZE} />
  ) : (
    <Avatar name={name} size={AVATAR_SIZE} />
  );

  return (
    <>
      {isChecked === undefined ? picture : <CheckMark isChecked={isChecked} size={AVATAR_SIZE} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <FavoriteMark label={favoriteLabel} isFavorite={lead.favorite} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.owner}>
            {`${getMemberName(lead.ownerId)} ·`}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.age}>
            {formatAge(lead.createdAt)}
          </Text>
        </View>
        <View style={styles.statusLine}>
          {isUnnamed ? (
            <RecognitionLine lead={lead} style={styles.company} />
          ) : (
            <Text
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={1}
              style={styles.company}>
              {(getFullName(lead) && lead.company) || lead.title || lead.email}
            </Text>
          )}
          <LeadRowBadges lead={lead} isIncomplete={isMarkedIncomplete(lead)} />
        </View>
        {search && <MatchedDetail lead={lead} search={search} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
  lines: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', columnGap: 6},
  name: {maxWidth: '70%', flexShrink: 1},
  owner: {flex: 1, textAlign: 'right'},
  // The margin narrows the line's gap to the width of a space.
  age: {flexShrink: 0, marginLeft: -3},
  // Badges wrap once they would leave the company less than its flexBasis.
  statusLine: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  company: {flexGrow: 1, flexShrink: 1, flexBasis: 88},
  label: {maxWidth: '50%'},
  excerpt: {flex: 1},
});
