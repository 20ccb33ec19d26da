import {FIELD_CHOICES} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Field, SegmentedControl, sizes} from '../design-system';

/** Chooses the code of a `FIELD_CHOICES` field, or '' unless `isRequired`. */
export default function ChoiceField({field, value, onChange, isRequired = false, hint, style}) {
  const {t} = useTranslation();
  const label = t(`fields.${field}`);
  const codes = isRequired ? FIELD_CHOICES[field] : [...FIELD_CHOICES[field], ''];
  const options = codes.map(code => ({
    value: code,
    label: t(`choices.${field}.${code || 'none'}`),
  }));
  return (
    <Field label={label} hint={hint} style={style}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {minHeight: sizes.field},
});
