import {isNewScan} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {ROUTES} from '../../../navigation/routes';
import {LeadSelectionContext} from '../LeadSelectionContext';

/** Returns `openLead(lead)`. A new scan, and every lead while `isReviewList`, opens the form. */
export function useOpenLead(isReviewList = false) {
  const navigation = useNavigation();
  const selectLead = useContext(LeadSelectionContext)?.selectLead;
  return useCallback(
    lead => {
      if (isReviewList || isNewScan(lead)) {
        navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead.id, isReviewingBatch: true});
      } else if (selectLead) {
        selectLead(lead.id);
      } else {
        navigation.navigate(ROUTES.LEAD_DETAIL, {leadId: lead.id});
      }
    },
    [navigation, isReviewList, selectLead],
  );
}
