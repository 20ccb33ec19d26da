import {isNewScan} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ROUTES} from '../../../navigation/routes';

/** Returns `openLead(lead)`. A new scan, and every lead while `isReviewList`, opens the form. */
export function useOpenLead(isReviewList = false) {
  const navigation = useNavigation();
  return useCallback(
    lead =>
      isReviewList || isNewScan(lead)
        ? navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead.id, isReviewingBatch: true})
        : navigation.navigate(ROUTES.LEAD_DETAIL, {leadId: lead.id}),
    [navigation, isReviewList],
  );
}
