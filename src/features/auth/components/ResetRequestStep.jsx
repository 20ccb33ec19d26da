import {useTranslation} from 'react-i18next';
import {Banner, Button, FormTextField, Header, Screen, Text} from '../../../design-system';
import {useRequestForm} from '../../../forms';
import {resetRequestSchema} from '../schemas';

export default function ResetRequestStep({initialEmail, onRequestCode}) {
  const {t} = useTranslation('auth');
  const form = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: {email: initialEmail},
    onSubmit: ({email}) => onRequestCode(email),
  });
  return (
    <Screen
      header={<Header title={t('reset.title')} />}
      footer={
        <>
          {form.submitError ? <Banner tone="danger" message={form.submitError} /> : null}
          <Button
            label={t('reset.sendCode')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <Text role="heading" variant="heading">
        {t('reset.requestHeading')}
      </Text>
      <Text color="textSecondary">{t('reset.requestMessage')}</Text>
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
