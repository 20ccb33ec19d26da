import {hasPendingOptIn, isOptInRequested} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Banner, EmptyState, Screen, SectionHeader, useToast} from '../../../design-system';
import {Mail, ShieldCheck} from '../../../design-system/icons';
import {useConsent} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {
  selectIsAdmin,
  selectIsOnline,
  selectOptOutLookup,
  selectTemplates,
  useSession,
} from '../../../sync';
import {useMailContent} from '../hooks/useMailContent';
import {useMailSelection} from '../hooks/useMailSelection';
import {usePersonalSentence} from '../hooks/usePersonalSentence';
import EarlierMailNotice from './EarlierMailNotice';
import MailPreview from './MailPreview';
import MaterialPicker from './MaterialPicker';
import PersonalizationFields from './PersonalizationFields';
import SendFooter from './SendFooter';
import TemplatePicker from './TemplatePicker';

/** A screen that composes and queues one mail. `renderButtons` goes to `SendFooter`. */
export default function MailComposer({lead, resentMailId, header, renderButtons, onSent}) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const session = useSession();
  const toast = useToast();
  const templates = useSelector(selectTemplates);
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useSelector(selectIsOnline);
  const resentMail = lead.sentMails.find(({id}) => id === resentMailId);
  const selection = useMailSelection(lead, resentMail);
  const createContent = useMailContent(lead.eventId, selection);
  const sentence = usePersonalSentence(lead, resentMail);
  // One id for the screen's lifetime makes a double tap queue one mail.
  const [mailId] = useState(() => createUuid());
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState(null);
  const hasOptInLink = hasPendingOptIn(useConsent(lead));
  const getOptOutTime = useSelector(selectOptOutLookup);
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

  async function sendMail() {
    const payload = {...createContent(lead, sentence.text), mailId};
    const changes = [{op: 'mail.send', leadId: lead.id, payload}];
    // Only a mail with the same template resolves a failure by itself.
    if (resentMail?.status === 'failed' && resentMail.templateId !== template.id) {
      changes.push({op: 'mail.dismiss', leadId: lead.id, payload: {mailId: resentMail.id}});
    }
    setIsSending(true);
    try {
      await session.saveChanges(changes);
    } catch (saveError) {
      setError(saveError);
      setIsSending(false);
      return;
    }
    await Promise.all([selection.storeSelection(), sentence.deleteDraft()]);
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
          isSentenceTooLong={sentence.isTooLong}
          isSending={isSending}
          error={error}
          renderButtons={renderButtons}
          onSend={sendMail}
        />
      }>
      {!isSending && <EarlierMailNotice lead={lead} />}
      {hasOptInLink && !isOptInRequested(lead, getOptOutTime) && (
        <Banner tone="neutral" icon={ShieldCheck} message={t('consent:optIn.needed')} />
      )}
      <TemplatePicker
        templates={templates}
        selectedId={template?.id}
        leadLanguage={lead.language}
        onSelect={selection.chooseTemplate}
      />
      <MaterialPicker
        title={t('compose.materials')}
        materialIds={materialIds}
        onToggle={selection.toggleMaterial}
      />
      {template && (
        <>
          <PersonalizationFields lead={lead} selection={selection} sentence={sentence} />
          <SectionHeader title={t('preview.title')} />
          <MailPreview
            {...createContent(lead, sentence.text)}
            materials={materials}
            hasOptInLink={hasOptInLink}
          />
        </>
      )}
    </Screen>
  );
}
