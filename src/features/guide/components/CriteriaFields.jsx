import {LIMITS} from '@fairjot/domain';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Banner, Button, EmptyState, Text} from '../../../design-system';
import {Plus, Star} from '../../../design-system/icons';
import CriterionCard from './CriterionCard';

export default function CriteriaFields({form}) {
  const {t} = useTranslation('guide');
  const {control} = form;
  // By default the library's row key would replace each criterion's `id` in `fields`.
  const {fields, append, remove} = useFieldArray({control, name: 'criteria', keyName: 'rowKey'});
  const criteria = useWatch({control, name: 'criteria'});
  const totalWeight = criteria.reduce((sum, {weight}) => sum + weight, 0);
  const addAction = {
    variant: 'secondary',
    icon: Plus,
    label: t('criteria.add'),
    onPress: () =>
      append(
        {id: createUuid(), name: '', weight: 1},
        {focusName: `criteria.${fields.length}.name`},
      ),
  };

  // Renaming one criterion can resolve the error that another one shows.
  function revalidateCriteria() {
    if (form.formState.isSubmitted) {
      form.trigger('criteria');
    }
  }

  if (fields.length === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t('criteria.emptyTitle')}
        message={t('criteria.emptyMessage')}
        action={addAction}
      />
    );
  }
  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('criteria.intro')}
      </Text>
      {fields.map((field, index) => (
        <CriterionCard
          key={field.rowKey}
          control={control}
          index={index}
          totalWeight={totalWeight}
          onRename={revalidateCriteria}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < LIMITS.criteriaPerTeam ? (
        <Button {...addAction} />
      ) : (
        <Banner tone="neutral" message={t('criteria.full', {limit: LIMITS.criteriaPerTeam})} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('criteria.effect')}
      </Text>
    </>
  );
}
