import {useTranslation} from 'react-i18next';
import {useServerChoice} from '../../../contexts';
import {Button, Sheet} from '../../../design-system';
import {useServerCheck} from '../useServerCheck';
import ServerForm from './ServerForm';

export default function ServerSheet({isOpen, onClose}) {
  const {t} = useTranslation('auth');
  const {origin, chooseOrigin} = useServerChoice();
  const verifyServer = useServerCheck(isOpen);

  function selectOrigin(newOrigin) {
    onClose();
    chooseOrigin(newOrigin);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('server.title')}
      message={t('server.message')}
      onClose={onClose}>
      <ServerForm origin={origin} verifyServer={verifyServer} onSelect={selectOrigin} />
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
