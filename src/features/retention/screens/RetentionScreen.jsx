import {RETENTION_NOTICE_DAYS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {LoadingScreen} from '../../../components';
import {Text} from '../../../design-system';
import {TeamFieldsForm} from '../../../forms';
import {useServerData} from '../../../hooks';
import {loadRetentionStatus} from '../api';
import PeriodField from '../components/PeriodField';
import RetentionBanner from '../components/RetentionBanner';
import {useRetentionTexts} from '../useRetentionTexts';

const schema = object();

export default function RetentionScreen() {
  const {t} = useTranslation('retention');
  const {formatPeriod} = useRetentionTexts();
  const request = useServerData(loadRetentionStatus);
  const status = request.data;

  // Nobody should choose a period without seeing what it erases.
  if (!status) {
    return <LoadingScreen title={t('title')} request={request} />;
  }
  return (
    <TeamFieldsForm
      title={t('title')}
      savedMessage={t('saved')}
      schema={schema}
      fieldLabels={{retentionDays: t('period')}}
      formatValue={(_, retentionDays) => formatPeriod(retentionDays)}
      renderFields={form => (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t('introduction', {days: RETENTION_NOTICE_DAYS})}
          </Text>
          <PeriodField control={form.control} periods={status.periods} />
          <RetentionBanner control={form.control} status={status} />
          <Text variant="caption" color="textSecondary">
            {t('hint', {days: RETENTION_NOTICE_DAYS})}
          </Text>
        </>
      )}
    />
  );
}
