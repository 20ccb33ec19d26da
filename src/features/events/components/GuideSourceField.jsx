import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SelectField} from '../../../design-system';
import {selectEventsWithGuide} from '../selectors';

/** Chooses the event whose discussion guide a new event copies. */
export default function GuideSourceField({control}) {
  const {t} = useTranslation('events');
  const events = useSelector(selectEventsWithGuide);
  const {field} = useController({control, name: 'guideSourceEventId'});
  if (events.length === 0) {
    return null;
  }
  const options = [
    ...events.map(({id, name}) => ({value: id, label: t('form.copyGuide', {name})})),
    {value: null, label: t('form.emptyGuide')},
  ];
  return (
    <SelectField
      label={t('form.guide')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
