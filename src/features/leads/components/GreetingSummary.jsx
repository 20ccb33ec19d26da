import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ListRow, useTheme} from '../../../design-system';
import {ChevronDown} from '../../../design-system/icons';

/** Stands for the collapsed greeting fields, and keeps them registered with the form. */
export default function GreetingSummary({control, onPress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const salutation = useController({control, name: 'salutation'}).field.value;
  const academicTitle = useController({control, name: 'academicTitle'}).field.value;
  const language = useController({control, name: 'language'}).field.value;
  const values = [
    salutation && t(`choices.salutation.${salutation}`),
    academicTitle,
    language && t(`choices.language.${language}`),
  ];
  return (
    <ListRow
      title={t('leads:form.greeting')}
      subtitle={values.filter(Boolean).join(' · ')}
      aria-expanded={false}
      accessory={<ChevronDown size={18} color={colors.textSecondary} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
