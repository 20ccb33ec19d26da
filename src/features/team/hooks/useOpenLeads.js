import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../../navigation/routes';

const FILTERS_BY_METRIC = {leads: {}, favorites: {favorites: true}, mailsSent: {mailsSent: true}};

/** Returns `openLeads(title, filters, eventId?)`, which shows the leads behind a figure. */
export function useOpenLeads() {
  const navigation = useNavigation();
  return (title, filters, eventId) =>
    navigation.navigate(ROUTES.FILTERED_LEADS, {title, filters, eventId});
}

/** Returns `openMetricLeads(subject?, filters?)`, for a figure that counts `metric`. */
export function useOpenMetricLeads(metric) {
  const {t} = useTranslation('team');
  const openLeads = useOpenLeads();
  return (subject, filters) => {
    const title = [t(`${metric}.listTitle`), subject].filter(Boolean).join(' · ');
    openLeads(title, {...FILTERS_BY_METRIC[metric], ...filters});
  };
}
