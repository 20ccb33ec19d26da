import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconButton} from '../../../design-system';
import {UserRoundSearch} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectAttendeeList, selectCurrentEventId} from '../../../sync';

/** Opens the search of the current event's visitor list, and is absent without a list. */
export default function AttendeeSearchButton({variant}) {
  const {t} = useTranslation('attendees');
  const navigation = useNavigation();
  const list = useSelector(state => selectAttendeeList(state, selectCurrentEventId(state)));
  return (
    list && (
      <IconButton
        variant={variant}
        icon={UserRoundSearch}
        label={t('search.label')}
        onPress={() => navigation.navigate(ROUTES.ATTENDEES, {isSearching: true})}
      />
    )
  );
}
