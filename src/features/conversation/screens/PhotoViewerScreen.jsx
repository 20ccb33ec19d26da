import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {withLead} from '../../../components';
import {IconButton, mediaColors, Row, spacing} from '../../../design-system';
import {ChevronLeft, ChevronRight} from '../../../design-system/icons';
import {listAttachmentsByNewest} from '../attachments';
import Byline from '../components/Byline';
import DeleteAttachmentButton from '../components/DeleteAttachmentButton';
import ImagePage from '../components/images/ImagePage';
import MediaScreen from '../components/images/MediaScreen';

/** Pages through the attachments that have the same kind as the route's `attachmentId`. */
function PhotoViewerScreen({lead, navigation, route}) {
  const {t} = useTranslation('conversation');
  const {attachmentId} = route.params;
  const listRef = useRef(null);
  const [pageSize, setPageSize] = useState(null);
  // An image that a teammate adds meanwhile is left out, since it would shift every page.
  const [initialPages] = useState(() =>
    listAttachmentsByNewest(lead, lead.attachments.find(({id}) => id === attachmentId)?.kind),
  );
  const [scrollIndex, setScrollIndex] = useState(() =>
    initialPages.findIndex(({id}) => id === attachmentId),
  );
  const existingIds = new Set(lead.attachments.map(({id}) => id));
  const pages = initialPages.filter(({id}) => existingIds.has(id));
  const index = Math.max(0, Math.min(scrollIndex, pages.length - 1));
  const attachment = pages[index];
  const isEmpty = pages.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  if (isEmpty) {
    return <MediaScreen />;
  }

  const getPageLabel = pageIndex =>
    t(`images.${attachment.kind}.position`, {position: pageIndex + 1, total: pages.length});
  const showPage = pageIndex => listRef.current.scrollToIndex({index: pageIndex});

  return (
    <MediaScreen
      title={getPageLabel(index)}
      action={
        <DeleteAttachmentButton
          key={attachment.id}
          variant="media"
          lead={lead}
          attachment={attachment}
        />
      }>
      <View
        style={styles.pager}
        onLayout={({nativeEvent: {layout}}) =>
          setPageSize({width: layout.width, height: layout.height})
        }>
        {pageSize?.width > 0 && (
          <FlatList
            key={pageSize.width}
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={pages}
            initialScrollIndex={index}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, pageIndex) => ({
              index: pageIndex,
              length: pageSize.width,
              offset: pageIndex * pageSize.width,
            })}
            onScroll={({nativeEvent}) =>
              setScrollIndex(Math.round(nativeEvent.contentOffset.x / pageSize.width))
            }
            renderItem={({item, index: pageIndex}) => (
              <ImagePage
                lead={lead}
                attachment={item}
                label={getPageLabel(pageIndex)}
                isCurrent={pageIndex === index}
                size={pageSize}
              />
            )}
          />
        )}
      </View>
      <Row style={styles.footer}>
        <IconButton
          variant="media"
          icon={ChevronLeft}
          label={t('images.previous')}
          isDisabled={index === 0}
          onPress={() => showPage(index - 1)}
        />
        <Byline
          memberId={attachment.createdBy}
          createdAt={attachment.createdAt}
          color={mediaColors.foreground}
          align="center"
        />
        <IconButton
          variant="media"
          icon={ChevronRight}
          label={t('images.next')}
          isDisabled={index === pages.length - 1}
          onPress={() => showPage(index + 1)}
        />
      </Row>
    </MediaScreen>
  );
}

export default withLead(PhotoViewerScreen);

const styles = StyleSheet.create({
  pager: {flex: 1},
  footer: {padding: spacing.lg},
});
