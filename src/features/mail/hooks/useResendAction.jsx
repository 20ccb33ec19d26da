import {isForward} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {RefreshCw} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {ForwardSheet, selectCanForward} from '../../forwarding';

/** Returns `resendAction`, or null for a forward in a team without recipients. Render `resendSheet`. */
export function useResendAction(lead, mail) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const canForward = useSelector(selectCanForward);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createAction = (label, onPress) => ({label, icon: RefreshCw, onPress});

  if (!isForward(mail)) {
    const params = {leadId: lead.id, mailId: mail.id};
    const openComposer = () => navigation.navigate(ROUTES.SEND_MATERIAL, params);
    return {resendAction: createAction(t('history.resend'), openComposer), resendSheet: null};
  }
  const openSheet = () => setIsSheetOpen(true);
  return {
    resendAction: canForward ? createAction(t('forwarding:history.resend'), openSheet) : null,
    resendSheet: (
      <ForwardSheet
        leads={[lead]}
        previousForward={mail}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
