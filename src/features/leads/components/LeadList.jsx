import {isNewScan} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById} from '../../../sync';
import {FollowUpSheet} from '../../followUps';
import {useSwipeActions} from '../hooks/useSwipeActions';
import DeleteLeadSheet from './DeleteLeadSheet';
import LeadRow from './LeadRow';

// FlashList would otherwise scroll past a new lead at the top, and jump when a filter changes.
const KEEP_SCROLL_OFFSET = {disabled: true};
// The search field is at the top of the list, and a keystroke there replaces every rendered row.
// So rows beyond the viewport are rendered ahead only once the user scrolls.
const DRAW_DISTANCE_AT_TOP = 25;
const DRAW_DISTANCE_SCROLLED = 250;

const getLeadId = lead => lead.id;

/**
 * The rows, and the sheets of their swipe actions. A new scan, and every row while `isReviewList`,
 * opens the form. Other props go to the FlashList.
 */
export default function LeadList({leads, now, isReviewList, ...listProps}) {
  const navigation = useNavigation();
  // The lead id outlives `name`, so that a closing sheet keeps its content.
  const [sheet, setSheet] = useState({name: null, leadId: null});
  const sheetLead = useSelector(state => sheet.leadId && selectLeadById(state, sheet.leadId));
  const [isScrolled, setIsScrolled] = useState(false);
  const closeSheet = () => setSheet({...sheet, name: null});

  const openLead = useCallback(
    lead =>
      isReviewList || isNewScan(lead)
        ? navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead.id, isReviewingBatch: true})
        : navigation.navigate(ROUTES.LEAD_DETAIL, {leadId: lead.id}),
    [navigation, isReviewList],
  );
  const openSheet = useCallback((name, lead) => setSheet({name, leadId: lead.id}), []);
  const getSwipeActions = useSwipeActions(openSheet);

  const renderRow = useCallback(
    ({item}) => (
      <LeadRow lead={item} now={now} getSwipeActions={getSwipeActions} onOpen={openLead} />
    ),
    [now, getSwipeActions, openLead],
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
