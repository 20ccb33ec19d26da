import {StyleSheet, View} from 'react-native';
import {spacing} from '../tokens/layout';

/** Lays out `children` horizontally. `gap` is a key of `spacing`. */
export default function Row({gap = 'sm', align = 'center', isWrapping = false, style, ...props}) {
  const layoutStyle = {columnGap: spacing[gap], rowGap: spacing[gap], alignItems: align};
  return <View style={[styles.row, isWrapping && styles.wrap, layoutStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
