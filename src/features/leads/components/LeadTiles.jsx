import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CountTile} from '../../../components';
import {Row} from '../../../design-system';
import {useFocusedSelector} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectAreLeadsLoading, selectAttendeeList} from '../../../sync';
import {ExpectedTile} from '../../attendees';
import {getToday, selectDueFollowUpCount} from '../../followUps';
import {selectHasChecklist} from '../../report';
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
  const {formatNumber} = useFormatters();
  const toggleProps = name in TILE_FILTERS && {role: 'checkbox', 'aria-checked': isSelected};
  return (
    <CountTile
      figure={useSelector(selectAreLeadsLoading) ? '…' : formatNumber(count)}
      label={t(`tiles.${name}`)}
      figureColor={name === 'mailFailed' ? 'danger' : 'textPrimary'}
      isSelected={isSelected}
      onPress={onPress}
      {...toggleProps}
    />
  );
}

/** Counts the open work and the expected visitors. A tile is hidden at zero, unless it filters. */
function LeadTiles({event, selectedName, onFiltersChange}) {
  const navigation = useNavigation();
  const today = getToday();
  const counts = {
    ...useFocusedSelector(state => selectTileCounts(state, event.id)),
    followUpsDue: useFocusedSelector(state => selectDueFollowUpCount(state, today)),
  };
  const attendeeList = useSelector(state => selectAttendeeList(state, event.id));
  const hasChecklist = useSelector(selectHasChecklist);
  const hasOpenWork = name => counts[name] > 0 && (name !== 'incomplete' || hasChecklist);
  const visibleNames = TILE_NAMES.filter(name => hasOpenWork(name) || name === selectedName);

  function pressTile(name) {
    if (name === 'followUpsDue') {
      navigation.navigate(ROUTES.MY_FOLLOW_UPS);
    } else {
      onFiltersChange(name === selectedName ? NO_FILTERS : TILE_FILTERS[name]);
    }
  }

  return (
    (visibleNames.length > 0 || attendeeList) && (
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
        {attendeeList && <ExpectedTile event={event} list={attendeeList} />}
      </Row>
    )
  );
}

export default memo(LeadTiles);
