import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  FieldError,
  IconTile,
  ProgressBar,
  Row,
  spacing,
  Text,
} from '../../../design-system';
import {FileUp} from '../../../design-system/icons';
import {useErrorMessage, useFormatters} from '../../../i18n';

// These concern the file itself, so another attempt cannot succeed.
const FILE_ERROR_CODES = ['FILE_TOO_LARGE', 'UNSUPPORTED_FILE_TYPE', 'FILE_CORRUPT'];

export default function UploadCard({upload, onRetry, onPickAnother, onDiscard}) {
  const {t} = useTranslation('materials');
  const {formatFileSize} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const {title, sizeBytes, fraction, error} = upload;
  const size = formatFileSize(sizeBytes);
  const isFileError = FILE_ERROR_CODES.includes(error?.code);
  const limit = formatFileSize(LIMITS.documentBytes);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={FileUp} tone={error ? 'danger' : 'neutral'} />
        <View style={styles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {error ? size : t('upload.progress', {percent: Math.round(fraction * 100), size})}
          </Text>
        </View>
      </Row>
      {error ? (
        <>
          <FieldError
            message={
              isFileError ? t(`upload.errors.${error.code}`, {limit}) : getErrorMessage(error)
            }
          />
          <Row isWrapping>
            <Button
              size="small"
              variant="secondary"
              label={t(isFileError ? 'upload.pickAnother' : 'retry')}
              onPress={isFileError ? onPickAnother : onRetry}
            />
            <Button size="small" variant="text" label={t('discard')} onPress={onDiscard} />
          </Row>
        </>
      ) : (
        <ProgressBar fraction={fraction} label={t('upload.label', {title})} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  fill: {flex: 1},
});
