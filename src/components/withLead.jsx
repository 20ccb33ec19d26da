import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, Header, Screen} from '../design-system';
import {UserRoundX} from '../design-system/icons';
import {ROUTES} from '../navigation/routes';
import {selectLeadById} from '../sync';

function ErasedLeadScreen({navigation}) {
  const {t} = useTranslation('leads');
  const openLeads = () => navigation.popTo(ROUTES.TABS, {screen: ROUTES.LEADS});
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon={UserRoundX}
        tone="neutral"
        title={t('erased.title')}
        message={t('erased.message')}
        action={{label: t('erased.action'), onPress: openLeads}}
      />
    </Screen>
  );
}

/**
 * Passes the lead of the route's `leadId` to `LeadScreen` as `lead`, and replaces the screen once
 * the lead is erased. A soft-deleted lead still passes, because a late edit to it is applied.
 */
export function withLead(LeadScreen) {
  return function LeadScreenGuard(props) {
    const lead = useSelector(state => selectLeadById(state, props.route.params.leadId));
    return lead ? <LeadScreen {...props} lead={lead} /> : <ErasedLeadScreen {...props} />;
  };
}
