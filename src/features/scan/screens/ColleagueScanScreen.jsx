import {createColleagueChanges} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectEventQuestions, useSession} from '../../../sync';
import CardScanner from '../components/CardScanner';

/** Scans a further person from the conversation with `lead`. */
function ColleagueScanScreen({lead, navigation}) {
  const {t} = useTranslation('report');
  const session = useSession();
  const name = useLeadName()(lead);
  const questions = useSelector(state => selectEventQuestions(state, lead.eventId));

  async function createColleague(file) {
    const leadId = createUuid();
    const creation = {op: 'lead.create', leadId, payload: {cardImageId: createUuid()}, file};
    await session.saveChanges(createColleagueChanges(lead, creation, questions));
    if (navigation.isFocused()) {
      navigation.replace(ROUTES.LEAD_EDIT, {leadId, colleagueId: lead.id});
    }
  }

  return (
    <CardScanner
      title={t('colleague.title')}
      subtitle={t('colleague.subtitle', {name})}
      hint={t('colleague.hint')}
      onCard={createColleague}
      onManualEntry={() => navigation.replace(ROUTES.LEAD_EDIT, {colleagueId: lead.id})}
      onClose={() => navigation.goBack()}
    />
  );
}

export default withLead(ColleagueScanScreen);
