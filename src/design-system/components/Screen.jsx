import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../hooks/useBottomInset';
import {useTheme} from '../ThemeProvider';
import {maxWidths, spacing} from '../tokens/layout';
import FocusedStatusBar from './FocusedStatusBar';
import FormScrollView from './FormScrollView';

/**
 * The root of every screen: safe areas, status bar, keyboard avoidance and a sticky `footer`.
 * Set `isScrollable` to false for a list or a canvas, and `isPadded` to false for full-width content.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  hasTopInset = true,
  backgroundColor,
  isStatusBarLight,
  refreshControl,
  scrollRef,
  onScroll,
  contentStyle,
  children,
}) {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentInset = footer ? 0 : bottomInset;
  const paddingStyle = isPadded && [styles.padded, styles.column];

  // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
  // The negative offset lets the keyboard cover the bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: backgroundColor ?? colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        hasTopInset && {paddingTop: insets.top},
      ]}>
      <FocusedStatusBar isLight={isStatusBarLight ?? isDark} />
      {header ? <View style={styles.column}>{header}</View> : null}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          onScroll={onScroll}
          refreshControl={refreshControl}
          contentStyle={[paddingStyle, {paddingBottom: contentInset + spacing.lg}, contentStyle]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, paddingStyle, {paddingBottom: contentInset}, contentStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  padded: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md},
  column: {width: '100%', maxWidth: maxWidths.content, alignSelf: 'center'},
  footer: {paddingTop: spacing.md, borderTopWidth: 1},
  footerContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
