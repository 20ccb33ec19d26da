import {getAnswerOptions} from '@fairjot/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field, OptionRow, SelectField} from '../../../design-system';
import {useFieldErrorMessage} from '../../../i18n';
import {formatAnswerValue} from '../../conversation';

/** `sources` holds the earlier questions that this one can depend on. */
export default function ConditionFields({control, sources}) {
  const {t} = useTranslation('guide');
  const getFieldErrorMessage = useFieldErrorMessage();
  const {field, fieldState} = useController({control, name: 'condition'});
  const condition = field.value;
  const source = sources.find(({id}) => id === condition?.questionId);

  function selectSource(questionId) {
    if (questionId !== condition?.questionId) {
      field.onChange(questionId && {questionId, values: []});
    }
  }

  function toggleValue(value) {
    const otherValues = condition.values.filter(otherValue => otherValue !== value);
    const values = condition.values.includes(value) ? otherValues : [...otherValues, value];
    field.onChange({...condition, values});
  }

  return (
    <>
      <SelectField
        label={t('condition.label')}
        hint={sources.length === 0 ? t('condition.noSources') : undefined}
        isDisabled={sources.length === 0}
        options={[
          {value: null, label: t('condition.always')},
          ...sources.map(({id, text}) => ({value: id, label: t('condition.source', {text})})),
        ]}
        value={source?.id ?? null}
        onChange={selectSource}
      />
      {source && (
        <Field
          label={t('condition.values')}
          hint={t('condition.hint')}
          error={getFieldErrorMessage(fieldState.error)}>
          {getAnswerOptions(source).map(value => (
            <OptionRow
              key={String(value)}
              role="checkbox"
              label={formatAnswerValue(value, t)}
              isSelected={condition.values.includes(value)}
              onPress={() => toggleValue(value)}
            />
          ))}
        </Field>
      )}
    </>
  );
}
