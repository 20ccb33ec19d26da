import {format} from 'date-fns/format';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../contexts';
import {useFormatters} from '../../i18n';
import {Calendar} from '../icons';
import {useTheme} from '../ThemeProvider';
import PickerField from './PickerField';

/** `value` and `minimumDate` are 'YYYY-MM-DD' strings. `value` may be null. */
export default function DateField({value, minimumDate, onChange, placeholder, ...props}) {
  const {t, i18n} = useTranslation();
  const {DatePicker} = usePlatform();
  const {isDark} = useTheme();
  const {formatDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        text={value ? formatDate(value) : undefined}
        placeholder={placeholder ?? t('selectDate')}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <DatePicker
        isOpen={isOpen}
        value={value ?? minimumDate ?? format(new Date(), 'yyyy-MM-dd')}
        minimumDate={minimumDate}
        language={i18n.language}
        isDark={isDark}
        confirmLabel={t('done')}
        cancelLabel={t('cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
