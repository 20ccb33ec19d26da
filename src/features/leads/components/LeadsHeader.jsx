import {countDaysBetween, createDayFormatter} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, LargeHeader} from '../../../design-system';
import {Plus} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {useOwnProgressText} from '../../team';
import SortButton from './SortButton';

/** Counts from 1 in the event's time zone. Returns null before and after the event. */
function getEventDay({startDate, endDate, timeZone}, now) {
  const today = createDayFormatter(timeZone)(now);
  return startDate <= today && today <= endDate ? countDaysBetween(startDate, today) + 1 : null;
}

function LeadsHeader({event, now, sortOrder, onSortOrderChange}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const day = useMemo(() => getEventDay(event, now), [event, now]);
  const details = [day && t('list.eventDay', {day}), useOwnProgressText()].filter(Boolean);

  return (
    <LargeHeader
      title={t('tabs.leads')}
      subtitle={event.name}
      subtitleDetails={details}
      onSubtitlePress={() => navigation.navigate(ROUTES.EVENT_PICKER)}
      actions={
        <>
          <SortButton sortOrder={sortOrder} onChange={onSortOrderChange} />
          <IconButton
            icon={Plus}
            label={t('list.add')}
            onPress={() => navigation.navigate(ROUTES.LEAD_EDIT)}
          />
        </>
      }
    />
  );
}

export default memo(LeadsHeader);
