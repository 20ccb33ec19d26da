import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../../../design-system';

/** Asks whether the file of a CRM export was passed on, which decides on its marks. */
export default function DeliveryQuestion({message, isDisabled, onConfirm, onDeny}) {
  const {t} = useTranslation('exports');
  return (
    <>
      <Banner tone="neutral" message={message} />
      <Button label={t('crm.confirm')} isDisabled={isDisabled} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={t('crm.notDelivered')}
        isDisabled={isDisabled}
        onPress={onDeny}
      />
    </>
  );
}
