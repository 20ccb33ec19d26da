import {addDays, countDaysBetween} from '@fairjot/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../contexts';
import {DateField, FormTextField, SelectField} from '../../../design-system';
import {useFieldErrorMessage} from '../../../i18n';
import {listTimeZoneOptions} from '../timeZones';

export default function EventFields({control}) {
  const {t} = useTranslation('events');
  const {locale} = usePlatform();
  const getFieldErrorMessage = useFieldErrorMessage();
  const start = useController({control, name: 'startDate'});
  const end = useController({control, name: 'endDate'});
  const timeZone = useController({control, name: 'timeZone'});

  // As in a calendar, moving the first day keeps the event's length.
  function moveStartDate(startDate) {
    const dayCount = countDaysBetween(start.field.value, end.field.value);
    start.field.onChange(startDate);
    end.field.onChange(addDays(startDate, dayCount));
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        type="name"
        label={t('form.name')}
        enterKeyHint="done"
      />
      <DateField
        label={t('form.startDate')}
        value={start.field.value}
        error={getFieldErrorMessage(start.fieldState.error)}
        onChange={moveStartDate}
      />
      <DateField
        label={t('form.endDate')}
        value={end.field.value}
        minimumDate={start.field.value}
        error={getFieldErrorMessage(end.fieldState.error)}
        onChange={end.field.onChange}
      />
      <SelectField
        label={t('form.timeZone')}
        hint={t('form.timeZoneHint')}
        options={listTimeZoneOptions([timeZone.field.value, locale.getTimeZone()])}
        value={timeZone.field.value}
        error={getFieldErrorMessage(timeZone.fieldState.error)}
        onChange={timeZone.field.onChange}
      />
    </>
  );
}
