import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge, IconButton, IconTile, Pressable, Row, spacing, Text} from '../../../design-system';
import {CircleCheck, CloudDownload, Ellipsis} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {MATERIAL_ICONS} from '../materialIcons';
import {selectCachedDocumentIds} from '../selectors';

function DocumentDetails({material}) {
  const {t} = useTranslation('materials');
  const {formatFileSize} = useFormatters();
  const isCached = useSelector(state => selectCachedDocumentIds(state).includes(material.mediaId));
  return (
    <Row isWrapping style={styles.details}>
      <Text variant="bodySmall" color="textSecondary">
        {formatFileSize(material.sizeBytes)}
      </Text>
      {isCached ? (
        <Badge tone="success" icon={CircleCheck} label={t('cached')} />
      ) : (
        <Badge tone="neutral" icon={CloudDownload} label={t('notCached')} />
      )}
    </Row>
  );
}

/** Without `onOpenMenu` the row has no menu button. */
export default function MaterialRow({material, onOpen, onOpenMenu}) {
  const {t} = useTranslation('materials');
  const {kind, title, url} = material;
  return (
    <Row>
      <Pressable pressedScale={0.99} onPress={onOpen} style={styles.content}>
        <IconTile icon={MATERIAL_ICONS[kind]} size={44} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {kind === 'document' ? (
            <DocumentDetails material={material} />
          ) : (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {url.replace(/^https?:\/\//, '')}
            </Text>
          )}
        </View>
      </Pressable>
      {onOpenMenu && (
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t('menu', {title})}
          onPress={onOpenMenu}
          style={styles.menu}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1, gap: spacing.xxs},
  details: {rowGap: spacing.xxs},
  menu: {marginRight: -spacing.sm},
});
