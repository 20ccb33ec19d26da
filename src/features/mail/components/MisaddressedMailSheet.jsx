import {listMisaddressedMails} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Sheet, spacing, withLazyMount} from '../../../design-system';
import {useConsent} from '../../../hooks';
import {selectMemberId} from '../../../sync';
import {useQueuedMailActions} from '../hooks/useQueuedMailActions';

/** Asks what becomes of the member's queued mails to an address that the lead no longer has. */
function MisaddressedMailSheet({lead, isOpen, onClose}) {
  const {t} = useTranslation('mail');
  const memberId = useSelector(selectMemberId);
  const {cancelMails, readdressMails} = useQueuedMailActions(lead);
  const isMailable = useConsent(lead).status !== 'optedOut' && lead.email !== '';
  // The mails leave the lead's queue while a choice is being saved.
  const [chosenMails, setChosenMails] = useState(null);
  const mails = chosenMails ?? listMisaddressedMails(lead, memberId);
  const count = mails.length;
  const addresses = [...new Set(mails.map(mail => mail.toEmail))].join(', ');

  async function saveChoice(saveMails) {
    setChosenMails(mails);
    if (await saveMails(mails)) {
      onClose();
    }
    setChosenMails(null);
  }

  if (count === 0) {
    return (
      <Sheet
        isOpen={isOpen}
        title={t('queued.goneTitle')}
        message={t('queued.gone')}
        onClose={onClose}>
        <Button variant="secondary" label={t('done')} onPress={onClose} />
      </Sheet>
    );
  }
  const isDisabled = chosenMails !== null;
  return (
    <Sheet
      isOpen={isOpen}
      title={t('queued.title', {count})}
      message={t(isMailable ? 'queued.messageWithAddress' : 'queued.message', {
        addresses,
        email: lead.email,
      })}
      onClose={onClose}>
      <View style={styles.buttons}>
        {isMailable && (
          <Button
            label={t('queued.readdress')}
            isDisabled={isDisabled}
            onPress={() => saveChoice(readdressMails)}
          />
        )}
        <Button
          variant={isMailable ? 'secondary' : 'primary'}
          label={t('queued.cancel', {count})}
          isDisabled={isDisabled}
          onPress={() => saveChoice(cancelMails)}
        />
        <Button
          variant="secondary"
          label={t('queued.keep')}
          isDisabled={isDisabled}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

export default withLazyMount(MisaddressedMailSheet);

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm},
});
