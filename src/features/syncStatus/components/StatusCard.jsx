import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, IconTile, Row, Text} from '../../../design-system';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {selectLastSyncedAt, selectSyncErrorCode} from '../../../sync';
import {selectOverallStatus, selectStatusCount} from '../selectors';
import {STATUS_APPEARANCES} from '../statusAppearances';

export default function StatusCard() {
  const {t} = useTranslation('sync');
  const {formatTime} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const status = useSelector(selectOverallStatus);
  const count = useSelector(selectStatusCount);
  const errorCode = useSelector(selectSyncErrorCode);
  const lastSyncedAt = useSelector(selectLastSyncedAt);

  return (
    <Card>
      <Row gap="md">
        <IconTile {...STATUS_APPEARANCES[status]} size={48} />
        <View style={styles.titles} aria-live="polite">
          <Text variant="subheading">{t(`status.${status}.title`, {count})}</Text>
          {lastSyncedAt && (
            <Text variant="bodySmall" color="textSecondary">
              {t('lastUpdate', {time: formatTime(lastSyncedAt)})}
            </Text>
          )}
        </View>
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {status === 'error' && errorCode
          ? getErrorMessage(errorCode)
          : t(`status.${status}.message`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({titles: {flex: 1}});
