import {TARGET_METRICS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../design-system';

export default function MetricSwitch({value, onChange}) {
  const {t} = useTranslation('team');
  return (
    <SegmentedControl
      label={t('metric')}
      options={TARGET_METRICS.map(metric => ({value: metric, label: t(`${metric}.name`)}))}
      value={value}
      onChange={onChange}
    />
  );
}
