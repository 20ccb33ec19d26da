import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Sheet, spacing} from '../../../design-system';

export default function LeaveScanSheet({isOpen, onKeep, onDiscard, onClose}) {
  const {t} = useTranslation('leads');
  return (
    <Sheet isOpen={isOpen} title={t('leave.title')} message={t('leave.message')} onClose={onClose}>
      <View style={styles.buttons}>
        <Button label={t('leave.keep')} onPress={onKeep} />
        <Button variant="dangerSecondary" label={t('leave.discard')} onPress={onDiscard} />
        <Button variant="text" label={t('unsavedChanges.keepEditing')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm, marginTop: spacing.xs},
});
