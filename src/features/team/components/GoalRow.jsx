import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  FieldError,
  MAX_COMPACT_FONT_SCALE,
  Row,
  spacing,
  Text,
  TextField,
} from '../../../design-system';
import {useFieldErrorMessage} from '../../../i18n';

/** One goal field beside its owner's name. The error gets the row's full width. */
export default function GoalRow({control, name, leading, title, label}) {
  const {t} = useTranslation('team');
  const {field, fieldState} = useController({control, name});
  const errorMessage = useFieldErrorMessage()(fieldState.error);
  return (
    <View style={styles.row}>
      <Row gap="md">
        {leading}
        <Text aria-hidden variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <TextField
          ref={field.ref}
          isLabelHidden
          selectTextOnFocus
          type="number"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          label={label}
          placeholder={t('targets.none')}
          aria-invalid={Boolean(errorMessage)}
          accessibilityHint={errorMessage}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.field}
          inputStyle={styles.input}
        />
      </Row>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.sm},
  title: {flex: 1},
  field: {width: '34%'},
  input: {textAlign: 'right'},
});
