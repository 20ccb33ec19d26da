import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../tokens/layout';

/** A horizontally scrolling row of chips. It extends over the margins of a padded parent. */
export default function ChipRow({style, ...props}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
