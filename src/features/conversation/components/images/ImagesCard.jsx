import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, SectionHeader} from '../../../../design-system';
import {ROUTES} from '../../../../navigation/routes';
import {listAttachmentsByNewest} from '../../attachments';
import Thumbnail, {THUMBNAIL_MARGIN} from './Thumbnail';

const PREVIEW_COUNT = 6;

/** The newest photos or sketches. The rest load only in the grid screen. */
export default function ImagesCard({lead, kind}) {
  const {t} = useTranslation('conversation');
  const navigation = useNavigation();
  const attachments = listAttachmentsByNewest(lead, kind);
  const count = attachments.length;

  if (count === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader
        title={t(`images.${kind}.title`)}
        actionLabel={count > PREVIEW_COUNT && t('showAll', {total: count})}
        onAction={() => navigation.navigate(ROUTES.PHOTO_GRID, {leadId: lead.id, kind})}
      />
      <View style={styles.grid}>
        {attachments.slice(0, PREVIEW_COUNT).map((attachment, index) => (
          <Thumbnail
            key={attachment.id}
            lead={lead}
            attachment={attachment}
            index={index}
            count={count}
            style={styles.cell}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -THUMBNAIL_MARGIN, marginTop: 0},
  cell: {width: '33.33%'},
});
