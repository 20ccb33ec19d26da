import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';

export function useOpenMaterial() {
  const {t} = useTranslation('materials');
  const {share} = usePlatform();
  const navigation = useNavigation();
  const toast = useToast();

  function openInBrowser(url) {
    return share.openUrl(url).catch(() => toast.showError(t('viewer.browserFailed')));
  }

  function openMaterial({id, url}) {
    // Release builds block cleartext traffic inside the app.
    if (url?.startsWith('http://')) {
      openInBrowser(url);
    } else {
      navigation.navigate(ROUTES.MATERIAL_VIEWER, {materialId: id});
    }
  }

  return {openMaterial, openInBrowser};
}
