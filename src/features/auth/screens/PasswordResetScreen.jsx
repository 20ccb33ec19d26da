import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestPasswordReset} from '../api';
import ResetConfirmationStep from '../components/ResetConfirmationStep';
import ResetRequestStep from '../components/ResetRequestStep';
import {useServer} from '../useServer';

export default function PasswordResetScreen({route}) {
  const {i18n} = useTranslation();
  const {publicApi} = useServer();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(recipient) {
    await requestPasswordReset(publicApi, {email: recipient, language: i18n.language});
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <ResetConfirmationStep
      email={email}
      onRequestCode={requestCode}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <ResetRequestStep initialEmail={email} onRequestCode={requestCode} />
  );
}
