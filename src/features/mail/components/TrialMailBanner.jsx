import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {MailWarning} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectHasConfirmedAdmin, selectIsAdmin, selectTeam} from '../../../sync';
import {selectHasMailAwaitingConfirmation} from '../selectors';

const selectIsLimited = state =>
  selectIsAdmin(state) &&
  selectTeam(state).unconfirmedMailLimit !== null &&
  !selectHasConfirmedAdmin(state);

/**
 * Asks an admin to confirm their address once the team's mails wait for that.
 * @param [props.isShownInAdvance] also announces the limit before a mail waits
 */
export default function TrialMailBanner({isShownInAdvance = false}) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const isLimited = useSelector(selectIsLimited);
  const isMailWaiting = useSelector(state => isLimited && selectHasMailAwaitingConfirmation(state));
  const limit = useSelector(state => selectTeam(state).unconfirmedMailLimit);

  if (!isMailWaiting && !(isLimited && isShownInAdvance)) {
    return null;
  }
  return (
    <Banner
      tone={isMailWaiting ? 'warning' : 'neutral'}
      icon={MailWarning}
      message={isMailWaiting ? t('trial.waiting') : t('trial.limit', {count: limit})}
      onPress={() => navigation.navigate(ROUTES.ACCOUNT_EMAIL)}
    />
  );
}
