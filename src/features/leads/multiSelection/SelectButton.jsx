import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../design-system';
import {ListChecks} from '../../../design-system/icons';

export default function SelectButton({onPress}) {
  const {t} = useTranslation('forwarding');
  return <IconButton icon={ListChecks} label={t('selection.start')} onPress={onPress} />;
}
