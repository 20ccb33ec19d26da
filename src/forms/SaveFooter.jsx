import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Button} from '../design-system';
import {CloudOff} from '../design-system/icons';
import {selectIsOnline} from '../sync';
import StaleSaveNotice from './StaleSaveNotice';

/** The Screen footer of a `useRequestForm` form that needs a connection. */
export default function SaveFooter({form, label}) {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t('needsConnection')} />}
      {isOnline && form.submitError ? <Banner tone="danger" message={form.submitError} /> : null}
      {form.staleSave && <StaleSaveNotice {...form.staleSave} />}
      <Button label={label ?? t('save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
