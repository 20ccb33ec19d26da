import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SelectField} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectEvents} from '../../../sync';

export default function EventField({value, onChange}) {
  const {t} = useTranslation('exports');
  const {formatDateRange} = useFormatters();
  const options = useSelector(selectEvents).map(event => ({
    value: event.id,
    label: event.name,
    description: formatDateRange(event.startDate, event.endDate),
  }));
  return <SelectField label={t('event')} options={options} value={value} onChange={onChange} />;
}
