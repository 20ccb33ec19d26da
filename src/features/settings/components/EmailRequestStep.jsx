import {getEmailKey} from '@fairjot/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import {Banner, FormTextField, Header, Screen, Text} from '../../../design-system';
import {currentPasswordSchema, emailSchema, SaveFooter, useRequestForm} from '../../../forms';
import {selectCurrentMember} from '../../../sync';

function isNewEmail(email, member) {
  return getEmailKey(email) !== member.email;
}

function createSchema(member) {
  return object({
    email: emailSchema,
    password: string().when('email', {
      is: email => isNewEmail(email, member),
      then: () => currentPasswordSchema,
    }),
  });
}

export default function EmailRequestStep({initialValues, onRequestCode}) {
  const {t} = useTranslation('settings');
  const member = useSelector(selectCurrentMember);
  const form = useRequestForm({
    schema: createSchema(member),
    defaultValues: initialValues ?? {email: member.email, password: ''},
    onSubmit: onRequestCode,
  });
  const isChanged = isNewEmail(useWatch({control: form.control, name: 'email'}), member);
  const needsCode = isChanged || !member.isEmailConfirmed;
  const status = member.isEmailConfirmed ? 'confirmed' : 'unconfirmed';

  return (
    <Screen
      header={<Header title={t('email.title')} />}
      footer={needsCode && <SaveFooter form={form} label={t('auth:reset.sendCode')} />}>
      <Banner
        tone={member.isEmailConfirmed ? 'success' : 'warning'}
        message={t(`email.${status}.notice`, {email: member.email})}
      />
      <Text color="textSecondary">{t(`email.${status}.message`)}</Text>
      {member.role === 'admin' && !member.isEmailConfirmed && (
        <Text color="textSecondary">{t('email.unconfirmed.adminHint')}</Text>
      )}
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        label={t('auth:email')}
        autoComplete="email"
        {...(isChanged ? form.getNextProps('password') : needsCode && form.submitProps)}
      />
      {isChanged && (
        <FormTextField
          control={form.control}
          name="password"
          type="password"
          label={t('deletion.password')}
          hint={t('email.changeHint')}
          autoComplete="current-password"
          {...form.submitProps}
        />
      )}
    </Screen>
  );
}
