import {abbreviateBadgeCode, isAwaitingDetails, isNewScan, listCardPhotos} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ZoomableCard} from '../../../components';
import {Badge, Button, Card, Row, spacing, Text} from '../../../design-system';
import {Check, CircleAlert, Clock, CloudOff, ImagePlus} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {useRecognitionStatus} from '../hooks/useRecognitionStatus';
import {getAddCardPhotoKey} from '../leadText';

const THUMBNAIL_WIDTH_FRACTION = 0.37;
const MAX_THUMBNAIL_WIDTH = 180;
const SMALL_THUMBNAIL_WIDTH = 76;

function Spinner({size, color}) {
  return (
    <ActivityIndicator
      aria-hidden
      color={color}
      style={[styles.spinner, {width: size, height: size}]}
    />
  );
}

const BADGES_BY_STATUS = {
  reading: {tone: 'neutral', icon: Spinner},
  delayed: {tone: 'warning', icon: Clock},
  offline: {tone: 'warning', icon: CloudOff},
  failed: {tone: 'danger', icon: CircleAlert},
  done: {tone: 'success', icon: Check},
};

/** The card above the form, with what recognition is doing and what the user can do about it. */
export default function RecognitionCard({lead, uncertainCount, onRetake, onAddBack}) {
  const {t} = useTranslation('leads');
  const {width} = useWindowDimensions();
  const getErrorMessage = useErrorMessage();
  const {status, errorCode, retry} = useRecognitionStatus(lead);
  const [, ...otherPhotos] = listCardPhotos(lead);

  const isBadgeRead = status === 'done' && lead.badgeCode !== '';
  const isOnlyBadge = isBadgeRead && otherPhotos.length === 0;

  function getMessage() {
    if (isBadgeRead && isAwaitingDetails(lead)) {
      return t('badge.awaitingMessage', {code: abbreviateBadgeCode(lead.badgeCode)});
    }
    if (status === 'done' && uncertainCount > 0) {
      return t('recognition.uncertain', {count: uncertainCount});
    }
    if (status === 'done' && !isNewScan(lead) && lead.recognizedFields.length > 0) {
      const fields = lead.recognizedFields.map(field => t(`fields.${field}`)).join(', ');
      return t('recognition.newFields', {fields});
    }
    return errorCode && errorCode !== 'RECOGNITION_FAILED'
      ? getErrorMessage(errorCode)
      : t(`recognition.${status}.message`);
  }

  const buttonProps = {variant: 'secondary', size: 'small', style: styles.button};
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <ZoomableCard
          lead={lead}
          width={Math.min(width * THUMBNAIL_WIDTH_FRACTION, MAX_THUMBNAIL_WIDTH)}
        />
        <View accessible aria-live="polite" style={styles.status}>
          <Badge
            {...BADGES_BY_STATUS[status]}
            label={t(isBadgeRead ? 'badge.read' : `recognition.${status}.label`)}
            style={styles.badge}
          />
          <Text variant="caption" color="textSecondary">
            {getMessage()}
          </Text>
        </View>
      </Row>
      {status === 'failed' || status === 'delayed' ? (
        <Row>
          {/* The same photo would be unreadable again. */}
          {errorCode !== 'CARD_UNREADABLE' && (
            <Button {...buttonProps} label={t('recognition.retry')} onPress={retry} />
          )}
          <Button {...buttonProps} label={t('recognition.retake')} onPress={onRetake} />
        </Row>
      ) : (
        <Row isWrapping>
          {otherPhotos.map(({id}) => (
            <ZoomableCard key={id} lead={lead} photoId={id} width={SMALL_THUMBNAIL_WIDTH} />
          ))}
          <Button
            variant="text"
            size="small"
            icon={ImagePlus}
            label={t(isOnlyBadge ? 'menu.addCard' : getAddCardPhotoKey(lead))}
            onPress={isOnlyBadge ? onRetake : onAddBack}
            style={styles.addBack}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 10, gap: 10},
  status: {flex: 1, gap: spacing.xs},
  badge: {alignSelf: 'flex-start', maxWidth: '100%'},
  spinner: {transform: [{scale: 0.6}]},
  button: {flex: 1},
  addBack: {flexGrow: 1, marginVertical: -spacing.sm},
});
