import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, FormTextField, Sheet} from '../../../design-system';
import {useRequestForm} from '../../../forms';
import {goalSchema} from '../targetForm';

const schema = object({goal: goalSchema.required('team:targets.invalidGoal')});

/** Asks for one goal for every member. `onApply` receives its text, or '' to remove the goals. */
export default function SharedGoalSheet({isOpen, metric, memberCount, onApply, onClose}) {
  const {t} = useTranslation('team');
  const form = useRequestForm({
    schema,
    defaultValues: {goal: ''},
    onSubmit: ({goal}) => onApply(goal),
  });
  return (
    <Sheet
      isOpen={isOpen}
      title={t('targets.setAllTitle')}
      onOpened={() => form.setFocus('goal')}
      onClose={onClose}>
      <FormTextField
        selectTextOnFocus
        control={form.control}
        name="goal"
        type="number"
        label={t(`${metric}.perMember`)}
        {...form.submitProps}
      />
      <Button label={t('targets.applyToAll', {count: memberCount})} onPress={form.submitForm} />
      <Button variant="text" label={t('targets.clearAll')} onPress={() => onApply('')} />
    </Sheet>
  );
}
