import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormTextField, Text} from '../../../design-system';
import {currentPasswordSchema, newPasswordSchema, SettingsForm} from '../../../forms';
import {useSession} from '../../../sync';
import {changePassword} from '../api';

const schema = object({currentPassword: currentPasswordSchema, newPassword: newPasswordSchema});

export default function ChangePasswordScreen() {
  const {t} = useTranslation('settings');
  const session = useSession();
  return (
    <SettingsForm
      title={t('password.title')}
      savedMessage={t('password.saved')}
      schema={schema}
      defaultValues={{currentPassword: '', newPassword: ''}}
      fieldsByErrorCode={{WRONG_PASSWORD: 'currentPassword'}}
      onSave={passwords => changePassword(session, passwords)}
      renderFields={form => (
        <>
          <Text color="textSecondary">{t('password.message')}</Text>
          <FormTextField
            control={form.control}
            name="currentPassword"
            type="password"
            label={t('password.current')}
            autoComplete="current-password"
            {...form.getNextProps('newPassword')}
          />
          <FormTextField
            control={form.control}
            name="newPassword"
            type="password"
            label={t('password.new')}
            placeholder={t('auth:passwordHint', {length: LIMITS.passwordMinLength})}
            autoComplete="new-password"
            {...form.submitProps}
          />
        </>
      )}
    />
  );
}
