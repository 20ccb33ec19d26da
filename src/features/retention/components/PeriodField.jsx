import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../design-system';
import {useRetentionTexts} from '../useRetentionTexts';

/** `periods` are those of the retention status, with what each would erase. */
export default function PeriodField({control, periods}) {
  const {t} = useTranslation('retention');
  const {formatPeriod, formatCounts} = useRetentionTexts();
  const {field} = useController({control, name: 'retentionDays'});

  function createOption(period) {
    const counts = formatCounts(period);
    return {
      value: period.retentionDays,
      label: formatPeriod(period.retentionDays),
      description: counts ? t('affects', {counts}) : t('affectsNothing'),
    };
  }

  const options = [
    {value: null, label: formatPeriod(null), description: t('erasesNothing')},
    ...periods.map(createOption),
  ];
  return (
    <SelectField
      label={t('period')}
      hint={options.find(({value}) => value === field.value).description}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
