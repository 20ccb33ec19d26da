import {useTranslation} from 'react-i18next';
import {useServerChoice} from '../../../contexts';
import {FormTextField, Header, Screen, Text} from '../../../design-system';
import {SubmitButton, useRequestForm} from '../../../forms';
import {resetRequestSchema} from '../schemas';
import ServerBox from './ServerBox';

export default function ResetRequestStep({initialEmail, onRequestCode}) {
  const {t} = useTranslation('auth');
  const {origin, isBuiltIn} = useServerChoice();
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
      {!isBuiltIn && <ServerBox origin={origin} />}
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
