import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useAuth} from '../../../contexts';
import {Banner, FormTextField} from '../../../design-system';
import {CloudUpload} from '../../../design-system/icons';
import {currentPasswordSchema, SubmitButton, useRequestForm} from '../../../forms';

const schema = object({password: currentPasswordSchema});

/** `scope` is the deletion that the surrounding text describes: 'account' or 'team'. */
export default function DeleteAccountForm({scope, unsentCount, confirmLabel}) {
  const {t} = useTranslation('settings');
  const {deleteAccount} = useAuth();
  const form = useRequestForm({
    schema,
    defaultValues: {password: ''},
    fieldsByErrorCode: {WRONG_PASSWORD: 'password'},
    onSubmit: ({password}) => deleteAccount({password, scope}),
  });
  const {resetField} = form;

  // A sync can change the scope at any moment, and the typed password confirmed the previous one.
  useEffect(() => resetField('password'), [scope, resetField]);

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
