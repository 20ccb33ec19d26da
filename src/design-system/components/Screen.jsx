import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../hooks/useBottomInset';
import {useTheme} from '../ThemeProvider';
import {spacing} from '../tokens/layout';
import ContentColumn, {COLUMN_STYLE} from './ContentColumn';
import FocusedStatusBar from './FocusedStatusBar';
import FormScrollView from './FormScrollView';

/**
 * The root of every screen: safe areas, status bar, keyboard avoidance and a sticky `footer`.
 * Set `isScrollable` to false for a list or a canvas, and `isPadded` to false for content with its
 * own margins. In a wide window the content is a centered column, unless `isFullWidth` is set.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  isPadded = !isFullWidth,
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
  const layoutStyle = [isPadded && styles.padded, !isFullWidth && COLUMN_STYLE];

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
      {isFullWidth ? header : <ContentColumn>{header}</ContentColumn>}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          onScroll={onScroll}
          refreshControl={refreshControl}
          contentStyle={[layoutStyle, {paddingBottom: contentInset + spacing.lg}, contentStyle]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, layoutStyle, {paddingBottom: contentInset}, contentStyle]}>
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
          <ContentColumn style={styles.footerContent}>{footer}</ContentColumn>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  padded: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md},
  footer: {paddingTop: spacing.md, borderTopWidth: 1},
  footerContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
