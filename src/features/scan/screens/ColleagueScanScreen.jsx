import {createColleagueChanges, getDisplayName} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {ROUTES} from '../../../navigation/routes';
import {selectEventQuestions, useSession} from '../../../sync';
import CardScanner from '../components/CardScanner';

/** Scans a further person from the conversation with `lead`. */
function ColleagueScanScreen({lead, navigation}) {
  const {t} = useTranslation('report');
  const session = useSession();
  const name = getDisplayName(lead);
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
      title={t('colleague.action')}
      subtitle={name ? t('colleague.subtitle', {name}) : t('colleague.section')}
      hint={t(lead.company ? 'colleague.hint' : 'colleague.hintWithoutCompany')}
      onCard={createColleague}
      onManualEntry={() => navigation.replace(ROUTES.LEAD_EDIT, {colleagueId: lead.id})}
      onClose={() => navigation.goBack()}
    />
  );
}

export default withLead(ColleagueScanScreen);
