import {StyleSheet, View} from 'react-native';
import {radius, useTheme} from '../design-system';

/** One row's part of a card that spans the rows of a virtualized list. */
export default function GroupedRowSurface({isFirst, isLast, style, children}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.surface,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface, borderColor: colors.border},
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1},
  first: {borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg},
  last: {borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg},
});
