import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Chip, ChipRow, EmptyState, Screen, SectionHeader, useToast} from '../../../design-system';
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
import {useMailSelection} from '../hooks/useMailSelection';
import {mergeTemplate} from '../mergeTemplate';
import EarlierMailNotice from './EarlierMailNotice';
import MailPreview from './MailPreview';
import MaterialPicker from './MaterialPicker';
import SendFooter from './SendFooter';

/** A screen that composes and queues one mail. `renderButtons` goes to `SendFooter`. */
export default function MailComposer({lead, resentMailId, header, renderButtons, onSent}) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const session = useSession();
  const toast = useToast();
  const team = useSelector(selectTeam);
  const templates = useSelector(selectTemplates);
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useSelector(selectIsOnline);
  const {displayName} = useSelector(selectCurrentMember);
  const selection = useMailSelection(lead.sentMails.find(({id}) => id === resentMailId));
  // One id for the screen's lifetime makes a double tap queue one mail.
  const [mailId] = useState(() => createUuid());
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState(null);
  const {template, materials, materialIds} = selection;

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
    onSent();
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
          renderButtons={renderButtons}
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
