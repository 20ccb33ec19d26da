import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
} from '../../../design-system';
import {
  Building2,
  CalendarClock,
  CalendarDays,
  Eye,
  Forward,
  ClipboardList,
  Contact,
  KeyRound,
  ListChecks,
  Lock,
  Mail,
  Palette,
  PanelBottom,
  Share,
  ShieldCheck,
  Star,
  Target,
  UserRoundSearch,
  Users,
} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {
  selectActiveMembers,
  selectCriteria,
  selectCurrentEventId,
  selectEventQuestions,
  selectEvents,
  selectIsAdmin,
  selectTeam,
  selectTemplates,
} from '../../../sync';
import {TrialMailBanner} from '../../mail';
import {useRetentionTexts} from '../../retention';

export default function TeamAdminScreen({navigation}) {
  const {t} = useTranslation('settings');
  const isAdmin = useSelector(selectIsAdmin);
  const team = useSelector(selectTeam);
  const questions = useSelector(state => selectEventQuestions(state, selectCurrentEventId(state)));
  const criteria = useSelector(selectCriteria);
  const templates = useSelector(selectTemplates);
  const members = useSelector(selectActiveMembers);
  const events = useSelector(selectEvents);
  const {formatPeriod} = useRetentionTexts();
  const header = <Header title={t('admin.title')} />;

  // Another admin can change this member's role while the screen is open.
  if (!isAdmin) {
    return (
      <Screen header={header}>
        <EmptyState icon={Lock} title={t('admin.restricted')} message={t('errors:FORBIDDEN')} />
      </Screen>
    );
  }

  function renderRow(titleKey, icon, routeName, value) {
    return (
      <ListRow
        icon={icon}
        title={t(titleKey)}
        value={value}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <Screen header={header}>
      <TrialMailBanner isShownInAdvance />
      <SectionHeader title={t('admin.groups.event')} />
      <ListGroup>
        {renderRow('admin.events', CalendarDays, ROUTES.EVENT_PICKER, events.length)}
        {renderRow(
          'admin.guide',
          ListChecks,
          ROUTES.GUIDE_EDITOR,
          t('admin.questionCount', {count: questions.length}),
        )}
        {renderRow('admin.targets', Target, ROUTES.TARGETS)}
        {renderRow('attendeeImport:title', Contact, ROUTES.ATTENDEE_LIST)}
      </ListGroup>
      <SectionHeader title={t('admin.groups.handover')} />
      <ListGroup>
        {renderRow('admin.export', Share, ROUTES.EXPORT)}
        {renderRow('forwarding:recipients.title', Forward, ROUTES.RECIPIENTS)}
        {renderRow('integrations:title', KeyRound, ROUTES.API_TOKENS)}
      </ListGroup>
      <SectionHeader title={t('admin.groups.conversation')} />
      <ListGroup>
        {renderRow('admin.criteria', Star, ROUTES.CRITERIA_EDITOR, criteria.length)}
        {renderRow('report:setup.title', ClipboardList, ROUTES.REPORT_STAGES)}
        {renderRow('admin.templates', Mail, ROUTES.MAIL_TEMPLATES, templates.length)}
        {renderRow('admin.mailFooter', PanelBottom, ROUTES.MAIL_FOOTER)}
      </ListGroup>
      <SectionHeader title={t('tabs.team')} />
      <ListGroup>
        {renderRow('teamName.title', Building2, ROUTES.TEAM_NAME, team.name)}
        {renderRow('admin.branding', Palette, ROUTES.BRANDING)}
        {renderRow('admin.members', Users, ROUTES.MEMBERS, members.length)}
        {renderRow(
          'team:audience.title',
          Eye,
          ROUTES.MEMBER_FIGURES,
          t(`team:audience.${team.memberFiguresAudience}.name`),
        )}
      </ListGroup>
      <SectionHeader title={t('admin.groups.privacy')} />
      <ListGroup>
        {renderRow('admin.consent', ShieldCheck, ROUTES.CONSENT_EDITOR)}
        {renderRow(
          'retention:title',
          CalendarClock,
          ROUTES.RETENTION,
          formatPeriod(team.retentionDays),
        )}
        {renderRow('leads:contactSearch.title', UserRoundSearch, ROUTES.CONTACT_SEARCH)}
      </ListGroup>
    </Screen>
  );
}
