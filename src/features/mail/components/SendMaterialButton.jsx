import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../design-system';
import {Send} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';

export default function SendMaterialButton({lead, ...buttonProps}) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  return (
    <Button
      icon={Send}
      label={t('compose.title')}
      onPress={() => navigation.navigate(ROUTES.SEND_MATERIAL, {leadId: lead.id})}
      {...buttonProps}
    />
  );
}
