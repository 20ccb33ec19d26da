import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChevronDown} from '../icons';
import PickerField from './PickerField';
import SelectSheet from './SelectSheet';

/** `options` is `[{value, label, description?, icon?}]`. */
export default function SelectField({label, options, value, onChange, placeholder, ...props}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder ?? t('select')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <SelectSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
