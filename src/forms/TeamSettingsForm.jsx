import {useNavigation} from '@react-navigation/native';
import {Header, Screen, useToast, useUnsavedChangesGuard} from '../design-system';
import SaveFooter from './SaveFooter';
import {useTeamForm} from './useTeamForm';

/** Like `SettingsForm`, for the team's configuration. `formOptions` go to `useTeamForm`. */
export default function TeamSettingsForm({title, savedMessage, renderFields, ...formOptions}) {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useTeamForm({...formOptions, onSaved: closeScreen});
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(form.isDirty);

  function closeScreen() {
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
