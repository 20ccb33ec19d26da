import {useTranslation} from 'react-i18next';
import {FormTextField, Header, Screen, Text} from '../../../design-system';
import {SubmitButton, useRequestForm} from '../../../forms';
import {resetRequestSchema} from '../schemas';
import ServerBox from './ServerBox';

export default function ResetRequestStep({serverOrigin, initialEmail, onRequestCode}) {
  const {t} = useTranslation('auth');
  const form = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: {email: initialEmail},
    onSubmit: ({email}) => onRequestCode(email),
  });
  return (
    <Screen
      header={<Header title={t('reset.title')} />}
      footer={<SubmitButton form={form} label={t('reset.sendCode')} />}>
      <Text role="heading" variant="heading">
        {t('reset.requestHeading')}
      </Text>
      <Text color="textSecondary">{t('reset.requestMessage')}</Text>
      <ServerBox origin={serverOrigin} />
      <FormTextField
        control={form.control}
        name="email"
        type="email"
        label={t('email')}
        autoComplete="email"
        {...form.submitProps}
      />
    </Screen>
  );
}
