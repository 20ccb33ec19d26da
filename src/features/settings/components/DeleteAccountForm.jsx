import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {useAuth} from '../../../contexts';
import {Banner, FormTextField} from '../../../design-system';
import {CloudUpload} from '../../../design-system/icons';
import {currentPasswordSchema, SubmitButton, useRequestForm} from '../../../forms';
import {selectUnsentCount} from '../../syncStatus';

const schema = object({password: currentPasswordSchema});

export default function DeleteAccountForm({confirmLabel}) {
  const {t} = useTranslation('settings');
  const {deleteAccount} = useAuth();
  const unsentCount = useSelector(selectUnsentCount);
  const form = useRequestForm({
    schema,
    defaultValues: {password: ''},
    fieldsByErrorCode: {WRONG_PASSWORD: 'password'},
    onSubmit: ({password}) => deleteAccount(password),
  });
  return (
    <>
      {unsentCount > 0 && (
        <Banner icon={CloudUpload} message={t('deletion.unsent', {count: unsentCount})} />
      )}
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        label={t('deletion.password')}
        autoComplete="current-password"
        enterKeyHint="done"
      />
      <SubmitButton form={form} variant="danger" label={confirmLabel} />
    </>
  );
}
