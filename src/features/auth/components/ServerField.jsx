import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../../design-system';
import {useServerCheck} from '../useServerCheck';
import ServerBox from './ServerBox';
import ServerForm from './ServerForm';

/** Shows the server that a form is sent to, and lets the user choose another one. */
export default function ServerField({origin, isDisabled, onChange}) {
  const {t} = useTranslation('auth');
  const [isOpen, setIsOpen] = useState(false);
  const verifyServer = useServerCheck(isOpen);

  function selectOrigin(newOrigin) {
    setIsOpen(false);
    onChange(newOrigin);
  }

  return (
    <>
      <ServerBox
        origin={origin}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('server.change')}
            aria-label={t('server.title')}
            isDisabled={isDisabled}
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <Sheet
        isOpen={isOpen}
        title={t('server.title')}
        message={t('server.message')}
        onClose={() => setIsOpen(false)}>
        <ServerForm origin={origin} verifyServer={verifyServer} onSelect={selectOrigin} />
        <Button variant="secondary" label={t('cancel')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
