import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, sizes} from '../tokens/layout';

function getBorderColorName({hasError, isFocused, hasWarning}) {
  if (hasError) {
    return 'danger';
  }
  if (isFocused) {
    return 'primaryText';
  }
  return hasWarning ? 'warning' : 'border';
}

/** The bordered box of an input. */
export default function FieldBox({hasError, isFocused, hasWarning, style, children}) {
  const {colors} = useTheme();
  const borderColor = colors[getBorderColorName({hasError, isFocused, hasWarning})];
  return (
    <View style={[styles.box, {backgroundColor: colors.surface, borderColor}, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
