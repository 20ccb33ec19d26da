import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {CircleAlert, CircleCheck, Info} from '../icons';
import {darkPalette} from '../tokens/colors';
import {radius, sizes, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import Text from './Text';

// Clears a tab bar or a one-button footer, so a toast never covers the primary action.
const FOOTER_CLEARANCE = 88;
// Clears the buttons of a header.
const HEADER_CLEARANCE = 60;

const ICONS_BY_TYPE = {
  success: {Icon: CircleCheck, color: darkPalette.success},
  error: {Icon: CircleAlert, color: darkPalette.danger},
  info: {Icon: Info, color: darkPalette.textSecondary},
};

function ToastContent({type, text1, hide, props: {actionLabel, onAction, subscribeToExpiry}}) {
  const {Icon, color} = ICONS_BY_TYPE[type];
  useEffect(() => subscribeToExpiry?.(hide), [subscribeToExpiry, hide]);

  function runAction() {
    hide();
    onAction();
  }

  return (
    <View role="status" style={[styles.toast, !actionLabel && styles.inert]}>
      <Icon size={18} color={color} style={styles.icon} />
      <Text variant="label" color={darkPalette.textPrimary} style={styles.message}>
        {text1}
      </Text>
      {actionLabel ? (
        <Pressable onPress={runAction} style={styles.action}>
          <Text variant="label" color={darkPalette.warning}>
            {actionLabel}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}

const renderToast = toast => (toast.isVisible ? <ToastContent {...toast} /> : null);
const toastConfig = {success: renderToast, error: renderToast, info: renderToast};

/** A new toast appears at the top while an overlay or the keyboard occupies the bottom. */
export default function ToastHost({isOverlayOpen}) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Toast
      config={toastConfig}
      position={isOverlayOpen || isKeyboardVisible ? 'top' : 'bottom'}
      topOffset={insets.top + HEADER_CLEARANCE}
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: darkPalette.border,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  inert: {pointerEvents: 'none'},
  icon: {flexShrink: 0},
  message: {flexShrink: 1, paddingVertical: 14},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
});
