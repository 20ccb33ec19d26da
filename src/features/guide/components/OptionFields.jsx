import {LIMITS} from '@fairjot/domain';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Field, FormTextField, IconButton} from '../../../design-system';
import {ArrowUp, Plus, X} from '../../../design-system/icons';
import {createEmptyOption} from '../questionForm';

export default function OptionFields({form}) {
  const {t} = useTranslation('guide');
  const {fields, append, remove, swap} = useFieldArray({
    control: form.control,
    name: 'options',
    keyName: 'rowKey',
  });
  const isFull = fields.length >= LIMITS.optionsPerQuestion;

  function focusNextOption(index) {
    if (index < fields.length - 1) {
      form.setFocus(`options.${index + 1}.label`);
    } else if (!isFull) {
      append(createEmptyOption());
    }
  }

  // Correcting one option can resolve the error that another one shows.
  function revalidateOptions() {
    if (form.formState.isSubmitted) {
      form.trigger('options');
    }
  }

  const renderButtons = (index, text) => (
    <>
      {index > 0 && (
        <IconButton
          variant="plain"
          isRepeatable
          icon={ArrowUp}
          label={t('order.moveUp', {text})}
          onPress={() => swap(index, index - 1)}
        />
      )}
      {fields.length > 1 && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('removeNamed', {text})}
          onPress={() => remove(index)}
        />
      )}
    </>
  );

  return (
    <Field
      label={t('question.options')}
      hint={isFull ? t('question.optionsFull', {limit: LIMITS.optionsPerQuestion}) : undefined}>
      {fields.map((field, index) => {
        const label = t('question.option', {position: index + 1});
        return (
          <FormTextField
            key={field.rowKey}
            control={form.control}
            name={`options.${index}.label`}
            label={label}
            placeholder={label}
            isLabelHidden
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={revalidateOptions}
            onSubmitEditing={() => focusNextOption(index)}
            trailing={renderButtons(index, label)}
          />
        );
      })}
      {!isFull && (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={t('question.addOption')}
          onPress={() => append(createEmptyOption())}
        />
      )}
    </Field>
  );
}
