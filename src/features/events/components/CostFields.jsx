import {CURRENCIES} from '@fairjot/domain';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, SelectField} from '../../../design-system';

const CURRENCY_OPTIONS = CURRENCIES.map(code => ({value: code, label: code}));

export default function CostFields({control}) {
  const {t} = useTranslation('events');
  const {field: currencyField} = useController({control, name: 'currency'});
  const hasCost = useWatch({control, name: 'cost'}) !== '';
  return (
    <>
      <FormTextField
        control={control}
        name="cost"
        type="number"
        label={t('form.cost')}
        hint={t('form.costHint')}
      />
      {hasCost && (
        <SelectField
          label={t('form.currency')}
          options={CURRENCY_OPTIONS}
          value={currencyField.value}
          onChange={currencyField.onChange}
        />
      )}
    </>
  );
}
