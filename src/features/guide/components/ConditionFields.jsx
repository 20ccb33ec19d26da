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
  const errorMessage = getFieldErrorMessage(fieldState.error);
  const condition = field.value;
  const source = sources.find(({id}) => id === condition?.questionId);

  function selectSource(questionId) {
    if (questionId !== condition?.questionId) {
      field.onChange(questionId && {questionId, values: []});
    }
  }

  function toggleOption(toggledId) {
    const values = getAnswerOptions(source)
      .map(({id}) => id)
      .filter(id => condition.values.includes(id) !== (id === toggledId));
    field.onChange({...condition, values});
  }

  return (
    <>
      <SelectField
        label={t('condition.label')}
        hint={sources.length === 0 ? t('condition.noSources') : undefined}
        error={source ? undefined : errorMessage}
        isDisabled={sources.length === 0 && !condition}
        options={[
          {value: null, label: t('condition.always')},
          ...sources.map(({id, text}) => ({value: id, label: t('condition.source', {text})})),
        ]}
        value={source?.id ?? null}
        onChange={selectSource}
      />
      {source && (
        <Field label={t('condition.values')} hint={t('condition.hint')} error={errorMessage}>
          {getAnswerOptions(source).map(({id, label}) => (
            <OptionRow
              key={String(id)}
              role="checkbox"
              label={formatAnswerValue(label, t)}
              isSelected={condition.values.includes(id)}
              onPress={() => toggleOption(id)}
            />
          ))}
        </Field>
      )}
    </>
  );
}
