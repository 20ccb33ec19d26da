import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {withLead} from '../../../components';
import {Banner, DeferredMount, Header, IconButton, Screen, spacing} from '../../../design-system';
import {GitMerge, Pencil} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {AttendeeCard} from '../../attendees';
import {ConversationActions, ConversationSections} from '../../conversation';
import {DuplicateCard} from '../../duplicates';
import {CardSuggestions, ConflictSection, EarlierValuesSection} from '../../earlierValues';
import {CrmStatusSection} from '../../exports';
import {FollowUpSection} from '../../followUps';
import {MailHistorySection, MailNotices, SendMaterialButton} from '../../mail';
import {
  EncounterNotice,
  LinkedLeadsSection,
  ReportChecklist,
  ReportFooter,
  selectHasChecklist,
  useReportStages,
} from '../../report';
import ContactCard from '../components/ContactCard';
import DeletedLeadState from '../components/DeletedLeadState';
import FavoriteButton from '../components/FavoriteButton';
import LeadHero from '../components/LeadHero';
import LeadMenu from '../components/LeadMenu';
import ReviewBanner from '../components/ReviewBanner';

// From this offset on, the name in LeadHero is hidden and the header shows it.
const NAME_SCROLL_OFFSET = 32;

function LeadDetailScreen({lead, navigation, route}) {
  const {t} = useTranslation('leads');
  const openForm = () => navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead.id});
  const [isNameHidden, setIsNameHidden] = useState(false);
  const name = useLeadName()(lead);
  const stages = useReportStages(lead);
  const hasChecklist = useSelector(selectHasChecklist);

  if (lead.deleted) {
    return (
      <Screen header={<Header actions={<LeadMenu lead={lead} />} />}>
        <DeletedLeadState lead={lead} />
      </Screen>
    );
  }

  const actions = (
    <>
      <FavoriteButton lead={lead} label={t('favorite')} />
      <IconButton icon={Pencil} label={t('edit')} onPress={openForm} />
      <LeadMenu lead={lead} hasChecklist={hasChecklist} />
    </>
  );
  const footer = hasChecklist ? (
    <ReportFooter lead={lead} stages={stages} />
  ) : (
    <SendMaterialButton lead={lead} />
  );

  return (
    <Screen
      header={<Header title={isNameHidden && name} titleLineCount={1} actions={actions} />}
      footer={footer}
      onScroll={event => setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}>
      <LeadHero lead={lead} />
      <ConversationActions lead={lead} hasChecklist={hasChecklist} />
      <AttendeeCard lead={lead} />
      <EncounterNotice lead={lead} />
      {lead.id !== route.params.leadId && (
        <Banner tone="neutral" icon={GitMerge} message={t('detail.merged')} />
      )}
      <ReviewBanner lead={lead} onPress={openForm} />
      <MailNotices lead={lead} />
      <ConflictSection lead={lead} />
      <CardSuggestions lead={lead} />
      <DeferredMount>
        <DuplicateCard lead={lead} />
      </DeferredMount>
      <View style={styles.columns}>
        {hasChecklist && stages.length > 0 && (
          <View style={styles.column}>
            <ReportChecklist lead={lead} stages={stages} />
          </View>
        )}
        <View style={styles.column}>
          <ContactCard lead={lead} />
        </View>
      </View>
      <DeferredMount>
        <LinkedLeadsSection lead={lead} />
        <ConversationSections lead={lead} />
        <FollowUpSection lead={lead} />
        <MailHistorySection lead={lead} />
        <EarlierValuesSection lead={lead} />
        <CrmStatusSection lead={lead} />
      </DeferredMount>
    </Screen>
  );
}

export default withLead(LeadDetailScreen);

const styles = StyleSheet.create({
  // The two cards stand side by side where both fit.
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
});
