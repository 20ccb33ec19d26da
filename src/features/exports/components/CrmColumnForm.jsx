import {
  CRM_LEAD_SOURCES,
  CRM_LIMITS,
  findCrmQuestion,
  findPresetColumn,
  getCrmConstant,
  getCrmHeaderError,
} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import {Banner, Button, FormTextField, SelectField} from '../../../design-system';
import {ListChecks, Lock, Trash2, Type} from '../../../design-system/icons';
import {createLineSchema, lineSchema, useRequestForm, withDomainRules} from '../../../forms';
import {useFieldErrorMessage} from '../../../i18n';
import {selectEventById} from '../../../sync';
import {getSourceLabel} from '../hooks/useColumnDescriber';

function createSchema(column, columns) {
  const schema = object({
    content: string().required('REQUIRED'),
    header: lineSchema,
    constant: createLineSchema(CRM_LIMITS.constantLength, {isOptional: true}),
  });
  return withDomainRules(schema, ({header}) => {
    const code = getCrmHeaderError({...column, header}, columns);
    return code ? [{field: 'header', code}] : [];
  });
}

/** `content` is a source, or the id of one of `questions`. */
function createColumn(column, {content, header, constant}, eventId, questions) {
  const question = questions.find(({id}) => id === content);
  const source = question ? 'answer' : content;
  // The values of the other events stay for as long as the source does.
  const baseColumn = {...(source === column.source && column), id: column.id, source, header};
  const setEventValue = value => ({
    ...baseColumn,
    valuesByEventId: {...baseColumn.valuesByEventId, [eventId]: value},
  });
  if (question) {
    return {...setEventValue(question.id), questionText: question.text};
  }
  return source === 'constant' ? setEventValue(constant) : baseColumn;
}

/** Edits one column of `settings`. A column that is not listed yet has no `onRemove`. */
export default function CrmColumnForm({column, settings, eventId, questions, onApply, onRemove}) {
  const {t} = useTranslation('exports');
  const getFieldErrorMessage = useFieldErrorMessage();
  const event = useSelector(state => selectEventById(state, eventId));
  const presetColumn = findPresetColumn(settings.preset, column.id);
  const question = column.source === 'answer' ? findCrmQuestion(column, eventId, questions) : null;
  const form = useRequestForm({
    schema: createSchema(column, settings.columns),
    defaultValues: {
      content: question?.id ?? column.source,
      header: column.header,
      constant:
        column.source === 'constant' ? getCrmConstant(settings.preset, column, eventId) : '',
    },
    onSubmit: values => onApply(createColumn(column, values, eventId, questions)),
  });
  const content = form.watch('content');
  const contentOptions = [
    {value: 'constant', label: t('crm.sources.constant'), icon: Type},
    ...questions.map(({id, text}) => ({value: id, label: text, icon: ListChecks})),
    ...CRM_LEAD_SOURCES.map(source => ({value: source, label: getSourceLabel(t, source)})),
  ];

  return (
    <>
      {!presetColumn && (
        <SelectField
          label={t('crm.column.content')}
          options={contentOptions}
          value={content}
          error={getFieldErrorMessage(form.formState.errors.content)}
          onChange={value => form.setValue('content', value, {shouldValidate: true})}
        />
      )}
      <FormTextField
        control={form.control}
        name="header"
        type="name"
        label={t('crm.column.header')}
        hint={t('crm.column.headerHint')}
        {...(content === 'constant' ? form.getNextProps('constant') : form.submitProps)}
      />
      {content === 'constant' && (
        <FormTextField
          control={form.control}
          name="constant"
          type="name"
          label={t('crm.column.constantLabel', {eventName: event.name})}
          {...form.submitProps}
        />
      )}
      {presetColumn?.isLocked && (
        <Banner tone="neutral" icon={Lock} message={t('crm.column.locked')} />
      )}
      <Button label={t('crm.column.apply')} onPress={form.submitForm} />
      {onRemove && !presetColumn?.isLocked && (
        <Button
          variant="dangerSecondary"
          icon={Trash2}
          label={t('crm.column.remove')}
          onPress={onRemove}
        />
      )}
    </>
  );
}
