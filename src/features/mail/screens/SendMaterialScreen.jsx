import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {
  Chip,
  ChipRow,
  EmptyState,
  Header,
  Screen,
  SectionHeader,
  useToast,
} from '../../../design-system';
import {Mail} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {
  selectCurrentMember,
  selectIsAdmin,
  selectIsOnline,
  selectTeam,
  selectTemplates,
  useSession,
} from '../../../sync';
import EarlierMailNotice from '../components/EarlierMailNotice';
import MailPreview from '../components/MailPreview';
import MaterialPicker from '../components/MaterialPicker';
import SendFooter from '../components/SendFooter';
import {useMailSelection} from '../hooks/useMailSelection';
import {mergeTemplate} from '../mergeTemplate';

function SendMaterialScreen({lead, navigation, route}) {
  const {t} = useTranslation('mail');
  const session = useSession();
  const toast = useToast();
  const team = useSelector(selectTeam);
  const templates = useSelector(selectTemplates);
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useSelector(selectIsOnline);
  const {displayName} = useSelector(selectCurrentMember);
  const selection = useMailSelection(lead.sentMails.find(({id}) => id === route.params.mailId));
  // One id for the screen's lifetime makes a double tap queue one mail.
  const [mailId] = useState(() => createUuid());
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState(null);
  const {template, materials, materialIds} = selection;
  const header = <Header title={t('compose.title')} />;

  if (templates.length === 0) {
    const openEditor = () => navigation.navigate(ROUTES.MAIL_TEMPLATE_EDITOR);
    return (
      <Screen header={header}>
        <EmptyState
          icon={Mail}
          title={t('templates.emptyTitle')}
          message={t(isAdmin ? 'templates.empty' : 'compose.askForTemplate')}
          action={isAdmin && {label: t('templates.add'), onPress: openEditor}}
        />
      </Screen>
    );
  }

  function createContent() {
    const {subject, body} = mergeTemplate(template, lead, displayName);
    return {toEmail: lead.email, subject: subject || team.name, body};
  }

  async function sendMail() {
    const {id: templateId, name: templateName} = template;
    const payload = {mailId, templateId, templateName, materialIds, ...createContent()};
    setIsSending(true);
    try {
      await session.saveChanges([{op: 'mail.send', leadId: lead.id, payload}]);
    } catch (saveError) {
      setError(saveError);
      setIsSending(false);
      return;
    }
    await selection.storeSelection();
    toast.showSuccess(t(isOnline ? 'compose.handedOver' : 'compose.queued'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <SendFooter
          lead={lead}
          template={template}
          isSending={isSending}
          error={error}
          onSend={sendMail}
        />
      }>
      {!isSending && <EarlierMailNotice lead={lead} />}
      <ChipRow role="radiogroup" aria-label={t('compose.template')}>
        {templates.map(({id, name}) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === template?.id}
            onPress={() => selection.setTemplateId(id)}
          />
        ))}
      </ChipRow>
      <MaterialPicker selection={selection} />
      {template && (
        <>
          <SectionHeader title={t('preview.title')} />
          <MailPreview {...createContent()} materials={materials} />
        </>
      )}
    </Screen>
  );
}

export default withLead(SendMaterialScreen);
