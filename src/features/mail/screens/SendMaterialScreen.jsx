import {useTranslation} from 'react-i18next';
import {withLead} from '../../../components';
import {Header} from '../../../design-system';
import MailComposer from '../components/MailComposer';

function SendMaterialScreen({lead, navigation, route}) {
  const {t} = useTranslation('mail');
  return (
    <MailComposer
      lead={lead}
      resentMailId={route.params.mailId}
      header={<Header title={t('compose.title')} />}
      onSent={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}

export default withLead(SendMaterialScreen);
