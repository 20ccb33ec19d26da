import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../sync';
import {requestEmailConfirmation} from '../api';
import EmailCodeStep from '../components/EmailCodeStep';
import EmailRequestStep from '../components/EmailRequestStep';

/** Confirms the member's address, or a new one that then replaces it. */
export default function AccountEmailScreen() {
  const {i18n} = useTranslation();
  const session = useSession();
  const [request, setRequest] = useState(null);
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(values) {
    await requestEmailConfirmation(session, {...values, language: i18n.language});
    setRequest(values);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <EmailCodeStep
      email={request.email}
      onRequestCode={() => requestCode(request)}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <EmailRequestStep initialValues={request} onRequestCode={requestCode} />
  );
}
