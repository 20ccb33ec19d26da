import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../tokens/layout';
import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';

/** `onConfirm` does not close the sheet, so the caller can show `isLoading` and `error` first. */
export default function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm, marginTop: spacing.xs},
});
