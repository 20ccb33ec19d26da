import {useNavigation} from '@react-navigation/native';
import {Header, Screen, useToast, useUnsavedChangesGuard} from '../design-system';
import SaveFooter from './SaveFooter';
import {useRequestForm} from './useRequestForm';

/**
 * A screen that saves one form, confirms with `savedMessage` and goes back.
 * `formOptions` go to `useRequestForm`, and `renderFields` receives the form.
 */
export default function SettingsForm({title, savedMessage, onSave, renderFields, ...formOptions}) {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useRequestForm({...formOptions, onSubmit: saveAndClose});
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(form.isDirty);

  async function saveAndClose(values) {
    await onSave(values);
    toast.showSuccess(savedMessage);
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen header={<Header title={title} />} footer={<SaveFooter form={form} />}>
      {renderFields(form)}
      {guardSheet}
    </Screen>
  );
}
