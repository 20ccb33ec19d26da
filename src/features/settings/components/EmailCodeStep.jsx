import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Header, Screen, Text, useBackHandler, useToast} from '../../../design-system';
import {SaveFooter, useRequestForm} from '../../../forms';
import {useSession} from '../../../sync';
import {MailedCodeField, mailedCodeSchema, ResendCodeButton} from '../../auth';
import {confirmEmail} from '../api';

const schema = object({code: mailedCodeSchema});

export default function EmailCodeStep({email, onRequestCode, onBack}) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const session = useSession();
  const toast = useToast();
  const form = useRequestForm({schema, defaultValues: {code: ''}, onSubmit: confirmAndClose});
  useBackHandler(true, onBack);

  async function confirmAndClose({code}) {
    await confirmEmail(session, code);
    toast.showSuccess(t('email.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('email.title')} onBack={onBack} />}
      footer={<SaveFooter form={form} label={t('email.confirm')} />}>
      <Text role="heading" variant="heading">
        {t('auth:reset.confirmHeading')}
      </Text>
      <Text color="textSecondary">{t('email.codeMessage', {email})}</Text>
      <MailedCodeField control={form.control} {...form.submitProps} />
      <ResendCodeButton onRequestCode={onRequestCode} />
    </Screen>
  );
}
