import {LIMITS} from '@fairjot/domain';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerChoice} from '../../../contexts';
import {Button, FormTextField, SegmentedControl} from '../../../design-system';
import {SubmitButton, useRequestForm} from '../../../forms';
import {logIn, registerAccount} from '../api';
import {SCHEMAS_BY_MODE} from '../schemas';
import {useServer} from '../useServer';
import InviteCodeField from './InviteCodeField';
import ServerBox from './ServerBox';
import ServerLink from './ServerLink';
import ServerSheet from './ServerSheet';

const EMPTY_VALUES = {inviteCode: '', companyName: '', displayName: '', email: '', password: ''};
const FIELDS_BY_ERROR_CODE = {EMAIL_TAKEN: 'email', INVITE_CODE_INVALID: 'inviteCode'};
const SUBMIT_LABEL_KEYS = {signIn: 'signIn', newTeam: 'createTeam', joinTeam: 'joinTeam'};

/** One form for the modes signIn, newTeam and joinTeam. Changing the mode keeps the input. */
export default function SignInForm({initialMode, invitation, onForgotPassword}) {
  const {t, i18n} = useTranslation('auth');
  const {origin: serverOrigin, isBuiltIn} = useServerChoice();
  const {publicApi, signIn, listExpiredTokens} = useServer();
  const [mode, setMode] = useState(initialMode);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const isNewAccount = mode !== 'signIn';

  async function requestTokens({inviteCode, companyName, ...account}) {
    if (!isNewAccount) {
      return logIn(publicApi, account);
    }
    const team =
      mode === 'joinTeam' ? {inviteCode, expiredTokens: await listExpiredTokens()} : {companyName};
    return registerAccount(publicApi, {...account, ...team, language: i18n.language});
  }

  const form = useRequestForm({
    schema: SCHEMAS_BY_MODE[mode],
    defaultValues: EMPTY_VALUES,
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
    onSubmit: async values => signIn(await requestTokens(values)),
  });

  const {getValues, reset, setValue} = form;

  // A password or code that was typed for one server is never sent to another.
  useEffect(() => {
    reset({...getValues(), inviteCode: '', password: ''});
  }, [serverOrigin, getValues, reset]);

  useEffect(() => {
    if (invitation) {
      setMode('joinTeam');
      setValue('inviteCode', invitation.inviteCode, {shouldValidate: true});
    }
  }, [invitation, setValue]);

  function changeMode(newMode) {
    reset(undefined, {keepValues: true});
    setMode(newMode);
  }

  const serverProps = {
    origin: serverOrigin,
    isDisabled: form.isSubmitting,
    onChange: () => setIsServerSheetOpen(true),
  };

  return (
    <>
      <SegmentedControl
        options={Object.keys(SCHEMAS_BY_MODE).map(value => ({value, label: t(`modes.${value}`)}))}
        value={mode}
        onChange={changeMode}
      />
      {!isBuiltIn && <ServerBox {...serverProps} />}
      {mode === 'joinTeam' && (
        <InviteCodeField
          control={form.control}
          serverOrigin={serverOrigin}
          {...form.getNextProps('displayName')}
        />
      )}
      {mode === 'newTeam' && (
        <FormTextField
          control={form.control}
          name="companyName"
          type="name"
          label={t('companyName')}
          textContentType="organizationName"
          {...form.getNextProps('displayName')}
        />
      )}
      {isNewAccount && (
        <FormTextField
          control={form.control}
          name="displayName"
          type="name"
          label={t('displayName')}
          autoComplete="name"
          {...form.getNextProps('email')}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        label={t('email')}
        autoComplete="email"
        textContentType="username"
        {...form.getNextProps('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        label={t('password')}
        placeholder={isNewAccount ? t('passwordHint', {length: LIMITS.passwordMinLength}) : ''}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        {...form.submitProps}
      />
      <SubmitButton form={form} label={t(SUBMIT_LABEL_KEYS[mode])} />
      {!isNewAccount && (
        <Button
          variant="text"
          size="small"
          label={t('forgotPassword')}
          onPress={() => onForgotPassword(getValues('email'))}
        />
      )}
      {isBuiltIn && <ServerLink {...serverProps} />}
      <ServerSheet isOpen={isServerSheetOpen} onClose={() => setIsServerSheetOpen(false)} />
    </>
  );
}
