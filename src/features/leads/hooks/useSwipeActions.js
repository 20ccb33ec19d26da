import {canDeleteLead} from '@fairjot/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CalendarClock, Star, StarOff, Trash2} from '../../../design-system/icons';
import {selectActor} from '../../../sync';
import {useLeadActions} from './useLeadActions';

/**
 * Returns `getSwipeActions(lead)`, whose labels are translated once for all rows. `openSheet`
 * takes the sheet's name and the lead.
 */
export function useSwipeActions(openSheet) {
  const {t} = useTranslation('leads');
  const {toggleFavorite} = useLeadActions();
  const actor = useSelector(selectActor);

  return useMemo(() => {
    const favorite = {label: t('favorite'), icon: Star, tone: 'warning'};
    const unfavorite = {label: t('unfavorite'), icon: StarOff, tone: 'warning'};
    const followUp = {label: t('followUp'), icon: CalendarClock};
    const deletion = {label: t('delete'), icon: Trash2, tone: 'danger'};
    return lead => [
      {...(lead.favorite ? unfavorite : favorite), onPress: () => toggleFavorite(lead)},
      {...followUp, onPress: () => openSheet('followUp', lead)},
      canDeleteLead(lead, actor) && {...deletion, onPress: () => openSheet('delete', lead)},
    ];
  }, [t, toggleFavorite, actor, openSheet]);
}
