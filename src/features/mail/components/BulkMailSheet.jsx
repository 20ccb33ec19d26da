import {addAddressWithdrawals, planMails, readConsent} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {SkippedLeadsNotice, withFreshState} from '../../../components';
import {Banner, Button, ListGroup, SectionHeader, Sheet, SwitchRow} from '../../../design-system';
import {CloudOff, IdCard, Send} from '../../../design-system/icons';
import {useSaveChange} from '../../../hooks';
import {selectIsOnline, selectOptOutLookup, selectTeam, selectTemplates} from '../../../sync';
import {getTemplateNotice} from '../getTemplateNotice';
import {useMailContent} from '../hooks/useMailContent';
import {useMailSelection} from '../hooks/useMailSelection';
import {selectLeadsWithWithdrawal} from '../selectors';
import MailPreview from './MailPreview';
import MaterialPicker from './MaterialPicker';
import TemplatePicker from './TemplatePicker';

const EMPTY_PLAN = {includedLeads: [], skippedCounts: {}};

function useMailPlan(leads, template) {
  const templates = useSelector(selectTemplates);
  const getOptOutTime = useSelector(selectOptOutLookup);
  const {consentPurposes} = useSelector(selectTeam);
  const withdrawnLeads = useSelector(selectLeadsWithWithdrawal);
  const getConsent = lead =>
    readConsent(
      addAddressWithdrawals(lead, withdrawnLeads, consentPurposes),
      getOptOutTime,
      consentPurposes,
    );
  return template ? planMails(leads, template, {templates, getConsent}) : EMPTY_PLAN;
}

/** Queues one mail for each of one event's `leads`, merged with that lead's fields. */
function BulkMailSheet({leads, isOpen, onClose, onSaved}) {
  const {t} = useTranslation('forwarding');
  const saveChange = useSaveChange();
  const isOnline = useSelector(selectIsOnline);
  const templates = useSelector(selectTemplates);
  const selection = useMailSelection(leads[0]);
  const createContent = useMailContent(leads[0].eventId, selection);
  const {includedLeads, skippedCounts} = useMailPlan(leads, selection.template);
  const [isSending, setIsSending] = useState(false);
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  const count = includedLeads.length;
  const notice =
    templates.length === 0
      ? {message: t('mail:templates.emptyTitle')}
      : getTemplateNotice(t, selection.template);

  async function sendMails() {
    const changes = includedLeads.map(lead => ({
      op: 'mail.send',
      leadId: lead.id,
      payload: {...createContent(lead), mailId: createUuid()},
    }));
    const message = t(isOnline ? 'bulkMail.handedOver' : 'mail:compose.queued', {count});
    setIsSending(true);
    if (await saveChange(changes, message)) {
      selection.storeSelection();
      onSaved();
    } else {
      setIsSending(false);
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t('bulkMail.title', {count: leads.length})} onClose={onClose}>
      <TemplatePicker
        templates={templates}
        selectedId={selection.template?.id}
        leadLanguage=""
        onSelect={selection.chooseTemplate}
      />
      {notice && <Banner {...notice} />}
      <SkippedLeadsNotice counts={skippedCounts} />
      <MaterialPicker
        title={t('mail:compose.materials')}
        materialIds={selection.materialIds}
        onToggle={selection.toggleMaterial}
      />
      <ListGroup>
        <SwitchRow
          icon={IdCard}
          label={t('mail:compose.attachCard')}
          value={selection.hasSenderCard}
          onChange={selection.setHasSenderCard}
        />
      </ListGroup>
      {count > 0 && !isPreviewShown && (
        <Button
          variant="text"
          size="small"
          label={t('bulkMail.showPreview')}
          onPress={() => setIsPreviewShown(true)}
        />
      )}
      {count > 0 && isPreviewShown && (
        <>
          <SectionHeader title={t('bulkMail.preview')} />
          <MailPreview {...createContent(includedLeads[0])} materials={selection.materials} />
        </>
      )}
      {!isOnline && <Banner icon={CloudOff} message={t('bulkMail.offline')} />}
      <Button
        icon={Send}
        label={count > 0 ? t('bulkMail.submit', {count}) : t('send')}
        isLoading={isSending}
        isDisabled={count === 0 || notice !== null}
        onPress={sendMails}
      />
    </Sheet>
  );
}

export default withFreshState(BulkMailSheet);
