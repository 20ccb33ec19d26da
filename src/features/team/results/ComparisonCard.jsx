import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Card, SectionHeader, SelectSheet, Skeleton} from '../../../design-system';
import {CloudOff} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import ComparisonTable from './ComparisonTable';

function MissingComparison({comparison: {event, isLoading, retryLoading}}) {
  const {t} = useTranslation('team');
  return isLoading ? (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton height={160} />
    </View>
  ) : (
    <Banner
      tone="neutral"
      icon={CloudOff}
      message={t('results.comparisonMissing', {event: event.name})}
      onPress={retryLoading}
    />
  );
}

/** `summary` describes the current event. `comparison` is a result of `useComparison`. */
export default function ComparisonCard({summary, comparison}) {
  const {t} = useTranslation('team');
  const {formatDateRange} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <SectionHeader
        title={t('results.comparison')}
        actionLabel={comparison.events.length > 1 && t('results.changeEvent')}
        onAction={() => setIsSheetOpen(true)}
      />
      {comparison.summary ? (
        <ComparisonTable summaries={[summary, comparison.summary]} />
      ) : (
        <MissingComparison comparison={comparison} />
      )}
      <SelectSheet
        isOpen={isSheetOpen}
        title={t('results.compareWith')}
        options={comparison.events.map(({id, name, startDate, endDate}) => ({
          value: id,
          label: name,
          description: formatDateRange(startDate, endDate),
        }))}
        value={comparison.event.id}
        onSelect={comparison.chooseEvent}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
