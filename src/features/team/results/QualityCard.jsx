import {useTranslation} from 'react-i18next';
import {Card, SectionHeader} from '../../../design-system';
import {useFocusedSelector} from '../../../hooks';
import BarChart from '../charts/BarChart';
import {useOpenLeads} from '../hooks/useOpenLeads';
import {selectScoreBands} from './selectors';

export default function QualityCard() {
  const {t} = useTranslation('team');
  const openLeads = useOpenLeads();
  const bands = useFocusedSelector(selectScoreBands);

  function createBar({filters, count}) {
    const label = filters.unrated ? t('results.unrated') : t('results.scoreBand', filters);
    const color = filters.unrated ? 'iconMuted' : 'primary';
    return {label, count, color, onPress: () => openLeads(label, filters)};
  }

  return (
    <Card>
      <SectionHeader title={t('results.quality')} />
      <BarChart bars={bands.map(createBar)} />
    </Card>
  );
}
