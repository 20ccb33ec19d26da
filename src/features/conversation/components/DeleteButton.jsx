import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, ConfirmSheet, IconButton, spacing, useToast} from '../../../design-system';
import {Trash2} from '../../../design-system/icons';

/** `kind` is 'answer', 'note' or an attachment kind. `onDelete` resolves to true on success. */
export default function DeleteButton({kind, variant = 'plain', notice, onDelete}) {
  const {t} = useTranslation('conversation');
  const {showSuccess} = useToast();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion() {
    setIsOpen(false);
    if (await onDelete()) {
      showSuccess(t('deletion.done'));
    }
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon={Trash2}
        label={t(`deletion.${kind}`)}
        onPress={() => setIsOpen(true)}
        style={variant === 'plain' && styles.inCard}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t('deletion.title', {action: t(`deletion.${kind}`)})}
        message={t(kind === 'signature' ? 'deletion.signatureMessage' : 'deletion.message')}
        confirmLabel={t('delete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsOpen(false)}>
        {notice && <Banner tone="neutral" message={notice} />}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so the icon aligns with the content.
  inCard: {marginVertical: -spacing.sm, marginRight: -spacing.md},
});
