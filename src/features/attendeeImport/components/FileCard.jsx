import {StyleSheet, View} from 'react-native';
import {Card, IconTile, ProgressBar, Row, spacing, Text} from '../../../design-system';
import {Table} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {useImportTexts} from '../hooks/useImportTexts';

/** `uploadFraction` is null unless the file is on its way or being read. */
export default function FileCard({file, eventName, uploadFraction}) {
  const {t} = useImportTexts();
  const {formatFileSize} = useFormatters();
  const isBusy = uploadFraction !== null;
  const status =
    uploadFraction < 1 ? t('uploading', {percent: Math.round(uploadFraction * 100)}) : t('reading');
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={Table} tone="neutral" />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {`${formatFileSize(file.sizeBytes)} · ${isBusy ? status : eventName}`}
          </Text>
        </View>
      </Row>
      {isBusy && <ProgressBar fraction={uploadFraction} label={status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  titles: {flex: 1},
});
