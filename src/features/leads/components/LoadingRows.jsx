import {StyleSheet, View} from 'react-native';
import {SkeletonList, spacing} from '../../../design-system';

/** Ends a list while the device still decrypts its older leads. */
export default function LoadingRows() {
  return (
    <View style={styles.rows}>
      <SkeletonList rowCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({rows: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm}});
