import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../../design-system';
import {useLeadName, useMemberName} from '../../../hooks';
import {selectLeadById} from '../../../sync';
import {FollowUpSheet} from '../../followUps';
import {useAgeFormatter} from '../hooks/useAgeFormatter';
import {useOpenLead} from '../hooks/useOpenLead';
import {useSwipeActions} from '../hooks/useSwipeActions';
import {selectIncompleteMarkCheck} from '../listSelectors';
import DeleteLeadSheet from './DeleteLeadSheet';
import LeadRow from './LeadRow';

// FlashList would otherwise scroll past a new lead at the top, and jump when a filter changes.
const KEEP_SCROLL_OFFSET = {disabled: true};
// The search field is at the top of the list, and a keystroke there replaces every rendered row.
// So rows beyond the viewport are rendered ahead only once the user scrolls.
const DRAW_DISTANCE_AT_TOP = 0;
const DRAW_DISTANCE_SCROLLED = 250;

const getLeadId = lead => lead.id;

/** One event's rows, and the sheets of their swipe actions. Other props go to the FlashList. */
export default function LeadList({
  eventId,
  leads,
  search,
  now,
  isReviewList,
  selection,
  ...listProps
}) {
  const {t} = useTranslation('leads');
  // The lead id outlives `name`, so that a closing sheet keeps its content.
  const [sheet, setSheet] = useState({name: null, leadId: null});
  const sheetLead = useSelector(state => sheet.leadId && selectLeadById(state, sheet.leadId));
  const [isScrolled, setIsScrolled] = useState(false);
  const closeSheet = () => setSheet({...sheet, name: null});

  const openLead = useOpenLead(isReviewList);
  const openSheet = useCallback((name, lead) => setSheet({name, leadId: lead.id}), []);
  const getSwipeActions = useSwipeActions(openSheet);
  const isMarkedIncomplete = useSelector(state => selectIncompleteMarkCheck(state, eventId));
  const getName = useLeadName();
  const getMemberName = useMemberName();
  const formatAge = useAgeFormatter(now);
  const favoriteLabel = t('favorite');

  const renderRow = ({item, index}) => (
    <LeadRow
      lead={item}
      isFirst={index === 0}
      isLast={index === leads.length - 1}
      search={search}
      getName={getName}
      getMemberName={getMemberName}
      formatAge={formatAge}
      getSwipeActions={getSwipeActions}
      isMarkedIncomplete={isMarkedIncomplete}
      favoriteLabel={favoriteLabel}
      onOpen={openLead}
      isChecked={selection.checkedIds?.has(item.id)}
      onToggle={selection.toggleLead}
    />
  );

  return (
    <>
      <FlashList
        data={leads}
        renderItem={renderRow}
        keyExtractor={getLeadId}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        drawDistance={isScrolled ? DRAW_DISTANCE_SCROLLED : DRAW_DISTANCE_AT_TOP}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {sheetLead && (
        <>
          <FollowUpSheet lead={sheetLead} isOpen={sheet.name === 'followUp'} onClose={closeSheet} />
          <DeleteLeadSheet lead={sheetLead} isOpen={sheet.name === 'delete'} onClose={closeSheet} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: spacing.lg}});
