import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {useLeadName} from '../../../hooks';
import {useSession} from '../../../sync';
import CardScanner from '../components/CardScanner';

function CardRetakeScreen({lead, navigation}) {
  const {t} = useTranslation('scan');
  const session = useSession();
  const name = useLeadName()(lead);

  async function replaceCard(file) {
    const payload = {cardImageId: createUuid()};
    await session.saveChanges([{op: 'cardImage.set', leadId: lead.id, payload, file}]);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <CardScanner
      title={t('retakeTitle')}
      subtitle={name}
      hint={t('hint')}
      onCard={replaceCard}
      onClose={() => navigation.goBack()}
    />
  );
}

export default withLead(CardRetakeScreen);
