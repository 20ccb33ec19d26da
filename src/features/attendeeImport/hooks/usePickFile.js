import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';

/** Returns `pickFile()`, which resolves to null if no file was picked or it cannot be opened. */
export function usePickFile() {
  const {t} = useTranslation('attendeeImport');
  const {pickers} = usePlatform();
  const {showError} = useToast();
  return () =>
    pickers.pickTable().catch(() => {
      showError(t('pickFailed'));
      return null;
    });
}
