import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTapGuard} from '../TapGuardProvider';
import {useTheme} from '../ThemeProvider';
import {maxWidths, radius, spacing} from '../tokens/layout';
import {durations} from '../tokens/motion';
import Text from './Text';

// The library's default background and handle announce untranslated labels to screen readers.
function SheetBackground({style}) {
  const {colors} = useTheme();
  return <View style={[style, styles.background, {backgroundColor: colors.surface}]} />;
}

function SheetHandle() {
  const {colors} = useTheme();
  return <View style={[styles.handle, {backgroundColor: colors.border}]} />;
}

/** The scrim and the draggable panel of a Sheet. */
export default function SheetPanel({isOpen, title, message, onOpened, onClose, children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const acceptTap = useTapGuard();
  const sideMargin = Math.max(0, useWindowDimensions().width - maxWidths.sheet) / 2;
  const sheetRef = useRef(null);
  const hasOpenedRef = useRef(false);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  const animationConfigs = useBottomSheetTimingConfigs({duration: durations.medium});
  const scrimOpacity = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({opacity: scrimOpacity.get()}));

  useEffect(() => {
    scrimOpacity.set(withTiming(isOpen ? 1 : 0, {duration: durations.medium}));
  }, [isOpen, scrimOpacity]);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.close();
    } else if (dragCloseCount > 0) {
      // The caller kept `isOpen` true after a drag, for example to ask about unsaved input.
      sheetRef.current?.expand();
    }
  }, [isOpen, dragCloseCount]);

  function handlePanelSettled(index) {
    if (index >= 0 && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      onOpened?.();
    }
  }

  function handlePanelClosed() {
    if (isOpen) {
      onClose();
      // The timeout lets the caller's new `isOpen` pass through the portal first.
      setTimeout(() => setDragCloseCount(count => count + 1), durations.short);
    }
  }

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('dismiss')}
          onPress={event => acceptTap(event) && onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={{marginHorizontal: sideMargin}}
        animationConfigs={animationConfigs}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.lg}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={handlePanelSettled}
        onClose={handlePanelClosed}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
            {title ? (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            ) : null}
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.full,
  },
  content: {gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs},
});
