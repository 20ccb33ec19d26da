import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import {selectOverallStatus, selectStatusCount} from '../selectors';
import {STATUS_APPEARANCES} from '../statusAppearances';

/** Appears only when sync is held up, and leads to the sync status screen. */
export default function SyncBanner({style}) {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const status = useSelector(selectOverallStatus);
  const count = useSelector(selectStatusCount);
  if (status === 'synced' || status === 'sending') {
    return null;
  }
  return (
    <Banner
      {...STATUS_APPEARANCES[status]}
      message={t(`banner.${status}`, {count})}
      onPress={() => navigation.navigate(ROUTES.SYNC_STATUS)}
      style={style}
    />
  );
}
