import {CODE_FIELDS, FIELD_CHOICES, GREETING_FIELDS} from '@fairjot/domain';
import {memo, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ChoiceField} from '../../../components';
import {FormTextField, Row} from '../../../design-system';
import GreetingSummary from './GreetingSummary';

const FIELD_ROWS = [
  ['firstName', 'lastName'],
  ['title'],
  ['company'],
  ['email'],
  ['phone'],
  ['mobile'],
  ['website'],
  ['street'],
  ['postcode', 'city'],
  ['country'],
];
const FIELD_ORDER = FIELD_ROWS.flat();
const INPUT_TYPES = {
  email: 'email',
  phone: 'phone',
  mobile: 'phone',
  website: 'url',
  badgeCode: 'url',
  profileUrl: 'url',
};
const MIN_COLUMN_WIDTH = 130;

// The editor renders several times during a save. The fields skip those renders.
const ContactField = memo(function ContactField({name, flexBasis, setFocus, onEdit, ...props}) {
  const {t} = useTranslation();
  const nextField = FIELD_ORDER.includes(name) && FIELD_ORDER[FIELD_ORDER.indexOf(name) + 1];
  return (
    <FormTextField
      name={name}
      label={t(`fields.${name}`)}
      type={INPUT_TYPES[name] ?? 'name'}
      // Autofill would offer the user's own details.
      autoComplete="off"
      enterKeyHint={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextField && setFocus(nextField)}
      onChangeText={() => onEdit(name)}
      style={[styles.field, {flexBasis}]}
      {...props}
    />
  );
});

const ContactChoice = memo(function ContactChoice({control, name, flexBasis, onEdit}) {
  const {field} = useController({control, name});

  function handleChange(code) {
    field.onChange(code);
    onEdit(name);
  }

  return (
    <ChoiceField
      field={name}
      value={field.value}
      onChange={handleChange}
      style={[styles.field, {flexBasis}]}
    />
  );
});

/** The fields of a `useLeadForm` form. `focusField` opens with the keyboard. */
export default function ContactFields({lead, form, focusField}) {
  const {fontScale} = useWindowDimensions();
  const [isGreetingExpanded, setIsGreetingExpanded] = useState(false);
  const needsAttention = field =>
    lead.uncertainFields.includes(field) || form.formState.errors[field];
  if (!isGreetingExpanded && GREETING_FIELDS.some(needsAttention)) {
    setIsGreetingExpanded(true);
  }

  function renderRow(fields) {
    // A value to check gets the full width. The lead's list keeps the layout still during an edit.
    const hasMark = fields.some(field => lead.uncertainFields.includes(field));
    const flexBasis = hasMark ? '100%' : MIN_COLUMN_WIDTH * fontScale;
    return (
      <Row key={fields[0]} gap="md" align="flex-start" isWrapping>
        {fields.map(field =>
          FIELD_CHOICES[field] ? (
            <ContactChoice
              key={field}
              control={form.control}
              name={field}
              flexBasis={flexBasis}
              onEdit={form.markEdited}
            />
          ) : (
            <ContactField
              key={field}
              control={form.control}
              name={field}
              isUncertain={form.uncertainFields.includes(field)}
              autoFocus={field === focusField}
              flexBasis={flexBasis}
              setFocus={form.setFocus}
              onEdit={form.markEdited}
            />
          ),
        )}
      </Row>
    );
  }

  return (
    <>
      {FIELD_ROWS.map(renderRow)}
      {CODE_FIELDS.filter(field => lead[field]).map(field => renderRow([field]))}
      {isGreetingExpanded ? (
        GREETING_FIELDS.map(field => renderRow([field]))
      ) : (
        <GreetingSummary control={form.control} onPress={() => setIsGreetingExpanded(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1},
});
