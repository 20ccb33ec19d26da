import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  Card,
  Pressable,
  radius,
  SectionHeader,
  Skeleton,
  Text,
  useTheme,
} from '../../../../design-system';
import {useFormatters} from '../../../../i18n';
import {ROUTES} from '../../../../navigation/routes';
import {listAttachmentsByNewest} from '../../attachments';
import {useAttachmentFile} from '../../hooks/useAttachmentFile';
import SignedText from '../consent/SignedText';
import DeleteAttachmentButton from '../DeleteAttachmentButton';
import FileNotice from '../FileNotice';

const IMAGE_HEIGHT = 170;

function SignatureCard({lead, signature}) {
  const {t} = useTranslation('conversation');
  const {colors} = useTheme();
  const {formatDateTime} = useFormatters();
  const navigation = useNavigation();
  const file = useAttachmentFile(lead, signature, 'thumbnail');
  const openViewer = () =>
    navigation.navigate(ROUTES.PHOTO_VIEWER, {leadId: lead.id, attachmentId: signature.id});

  return (
    <Card role="group" aria-label={t('signature.section')}>
      <SectionHeader
        title={t('signature.section')}
        trailing={<DeleteAttachmentButton lead={lead} attachment={signature} />}
      />
      {file.status === 'loading' && <Skeleton height={IMAGE_HEIGHT} borderRadius={radius.md} />}
      {file.uri && (
        <Pressable
          aria-label={t('signature.view')}
          pressedScale={0.99}
          onPress={openViewer}
          style={[styles.paper, {borderColor: colors.border}]}>
          <Image source={{uri: file.uri}} resizeMode="contain" style={styles.image} />
        </Pressable>
      )}
      <FileNotice mediaId={signature.id} file={file} />
      <View>
        {signature.signerName ? <Text variant="bodyStrong">{signature.signerName}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {t('signature.signedAt', {time: formatDateTime(signature.signedAt)})}
        </Text>
      </View>
      <SignedText signature={signature} />
    </Card>
  );
}

/** A signature is evidence of consent, so it can be viewed and deleted, but not edited. */
export default function SignatureCards({lead}) {
  return listAttachmentsByNewest(lead, 'signature').map(signature => (
    <SignatureCard key={signature.id} lead={lead} signature={signature} />
  ));
}

const styles = StyleSheet.create({
  paper: {overflow: 'hidden', borderRadius: radius.md, borderWidth: 1, backgroundColor: 'white'},
  image: {height: IMAGE_HEIGHT},
});
