import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, MAX_COMPACT_FONT_SCALE, Row, spacing, Text, useTheme} from '../../../design-system';
import {useFocusedSelector} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectAreLeadsLoading} from '../../../sync';
import {getToday, selectDueFollowUpCount} from '../../followUps';
import {NO_FILTERS} from '../listQuery';
import {selectTileCounts, TILE_FILTERS} from '../listSelectors';

const TILE_NAMES = ['toReview', 'incomplete', 'followUpsDue', 'mailFailed'];

/** Returns the name of the tile whose filter is among `filters`, or null. */
export function findSelectedTile(filters) {
  const isApplied = name =>
    Object.entries(TILE_FILTERS[name]).every(([key, value]) => filters[key] === value);
  return Object.keys(TILE_FILTERS).find(isApplied) ?? null;
}

function Tile({name, count, isSelected, onPress}) {
  const {t} = useTranslation('leads');
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const figure = useSelector(selectAreLeadsLoading) ? '…' : formatNumber(count);
  const label = t(`tiles.${name}`);
  const toggleProps = name in TILE_FILTERS && {role: 'checkbox', 'aria-checked': isSelected};
  const selectedStyle = {
    backgroundColor: colors.primaryTintSubtle,
    borderColor: colors.primaryText,
  };

  return (
    <Card
      isPadded={false}
      aria-label={`${label}: ${figure}`}
      haptic="selection"
      onPress={onPress}
      style={[styles.tile, isSelected && selectedStyle]}
      {...toggleProps}>
      <Text
        variant="heading"
        color={name === 'mailFailed' ? 'danger' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {figure}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

/** Counts the open work. A tile is hidden at zero, unless its filter is applied. */
function LeadTiles({eventId, selectedName, onFiltersChange}) {
  const navigation = useNavigation();
  const today = getToday();
  const counts = {
    ...useFocusedSelector(state => selectTileCounts(state, eventId)),
    followUpsDue: useFocusedSelector(state => selectDueFollowUpCount(state, today)),
  };
  const visibleNames = TILE_NAMES.filter(name => counts[name] > 0 || name === selectedName);

  function pressTile(name) {
    if (name === 'followUpsDue') {
      navigation.navigate(ROUTES.MY_FOLLOW_UPS);
    } else {
      onFiltersChange(name === selectedName ? NO_FILTERS : TILE_FILTERS[name]);
    }
  }

  return (
    visibleNames.length > 0 && (
      <Row gap="sm" align="stretch" isWrapping>
        {visibleNames.map(name => (
          <Tile
            key={name}
            name={name}
            count={counts[name]}
            isSelected={name === selectedName}
            onPress={() => pressTile(name)}
          />
        ))}
      </Row>
    )
  );
}

export default memo(LeadTiles);

const styles = StyleSheet.create({
  tile: {flexGrow: 1, paddingLeft: 10, paddingRight: spacing.xs, paddingVertical: 6},
});
