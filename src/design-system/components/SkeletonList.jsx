import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../tokens/layout';
import Card from './Card';
import Skeleton from './Skeleton';

/** The loading state of a list of cards. */
export default function SkeletonList({rowCount = 5, style}) {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={[styles.list, style]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={44} height={44} borderRadius={radius.full} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
