import {BottomSheetTextInput, useBottomSheetInternal} from '@gorhom/bottom-sheet';
import {TextInput as NativeTextInput, StyleSheet} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {spacing} from '../tokens/layout';
import {MAX_FONT_SCALE, typography} from '../tokens/typography';

/** The themed input without a box. In a sheet it lets the sheet follow the keyboard. */
export default function TextInput({style, ...props}) {
  const {colors, isDark} = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, {color: colors.textPrimary}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
