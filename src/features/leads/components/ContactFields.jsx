import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {FormTextField, Row} from '../../../design-system';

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
const INPUT_TYPES = {email: 'email', phone: 'phone', mobile: 'phone', website: 'url'};
const MIN_COLUMN_WIDTH = 130;

/** The twelve contact fields of a `useLeadForm` form. `focusField` opens with the keyboard. */
export default function ContactFields({lead, form, focusField}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();

  return FIELD_ROWS.map(fields => {
    // A "Check" mark needs the full width. The lead's list keeps the layout still during an edit.
    const hasMark = fields.some(field => lead.uncertainFields.includes(field));
    const flexBasis = hasMark ? '100%' : MIN_COLUMN_WIDTH * fontScale;
    return (
      <Row key={fields[0]} gap="md" align="flex-start" isWrapping>
        {fields.map(field => {
          const nextField = FIELD_ORDER[FIELD_ORDER.indexOf(field) + 1];
          return (
            <FormTextField
              key={field}
              control={form.control}
              name={field}
              label={t(`fields.${field}`)}
              type={INPUT_TYPES[field] ?? 'name'}
              isUncertain={form.uncertainFields.includes(field)}
              autoFocus={field === focusField}
              // Autofill would offer the user's own details.
              autoComplete="off"
              enterKeyHint={nextField ? 'next' : 'done'}
              submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => nextField && form.setFocus(nextField)}
              onChangeText={() => form.markEdited(field)}
              style={[styles.field, {flexBasis}]}
            />
          );
        })}
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1},
});
