import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {withLead} from '../../../components';
import {EmptyState, Header, Screen, spacing} from '../../../design-system';
import {Images} from '../../../design-system/icons';
import {listAttachmentsByNewest} from '../attachments';
import Thumbnail, {THUMBNAIL_MARGIN} from '../components/images/Thumbnail';

const COLUMN_COUNT = 3;

function PhotoGridScreen({lead, navigation, route}) {
  const {t} = useTranslation('conversation');
  const {kind} = route.params;
  const attachments = listAttachmentsByNewest(lead, kind);
  const count = attachments.length;
  const header = <Header title={`${t(`images.${kind}.title`)} · ${count}`} />;

  if (count === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Images}
          title={t(`images.${kind}.empty`)}
          action={{label: t('images.backToLead'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <FlashList
        data={attachments}
        numColumns={COLUMN_COUNT}
        keyExtractor={attachment => attachment.id}
        renderItem={({item, index}) => (
          <Thumbnail lead={lead} attachment={item} index={index} count={count} />
        )}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

export default withLead(PhotoGridScreen);

const styles = StyleSheet.create({
  grid: {paddingHorizontal: spacing.lg - THUMBNAIL_MARGIN, paddingBottom: spacing.lg},
});
