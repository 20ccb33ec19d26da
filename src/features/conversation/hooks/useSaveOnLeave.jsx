import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {DiscardChangesSheet} from '../../../design-system';

/**
 * Calls `saveChanges` before the screen is removed while `hasUnsavedChanges` is true. If it resolves
 * to false, the returned sheet asks whether to leave anyway.
 */
export function useSaveOnLeave(hasUnsavedChanges, saveChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (!(await saveChanges())) {
      setBlockedAction(data.action);
    } else if (navigation.isFocused()) {
      // A second tap on Back during the save must not remove the previous screen too.
      navigation.dispatch(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
