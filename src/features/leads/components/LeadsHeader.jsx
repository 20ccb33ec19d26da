import {countDaysBetween, createDayFormatter} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, LargeHeader, SelectSheet} from '../../../design-system';
import {ArrowUpDown, Plus} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {SORT_ORDERS} from '../listQuery';

/** Counts from 1 in the event's time zone. Returns null before and after the event. */
function getEventDay({startDate, endDate, timeZone}, now) {
  const today = createDayFormatter(timeZone)(now);
  return startDate <= today && today <= endDate ? countDaysBetween(startDate, today) + 1 : null;
}

function LeadsHeader({event, now, sortOrder, onSortOrderChange}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const day = getEventDay(event, now);

  return (
    <>
      <LargeHeader
        title={t('tabs.leads')}
        subtitle={day ? t('list.eventDay', {name: event.name, day}) : event.name}
        onSubtitlePress={() => navigation.navigate(ROUTES.EVENT_PICKER)}
        actions={
          <>
            <IconButton
              icon={ArrowUpDown}
              label={t('sort.title')}
              variant={sortOrder === 'newest' ? 'tinted' : 'filled'}
              onPress={() => setIsSortSheetOpen(true)}
            />
            <IconButton
              icon={Plus}
              label={t('list.add')}
              onPress={() => navigation.navigate(ROUTES.LEAD_EDIT)}
            />
          </>
        }
      />
      <SelectSheet
        isOpen={isSortSheetOpen}
        title={t('sort.title')}
        options={SORT_ORDERS.map(value => ({value, label: t(`sort.${value}`)}))}
        value={sortOrder}
        onSelect={onSortOrderChange}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </>
  );
}

export default memo(LeadsHeader);
