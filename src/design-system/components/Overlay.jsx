import {Portal} from '@gorhom/portal';
import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useId} from 'react';
import {I18nContext} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import Toast from 'react-native-toast-message';
import {useBackHandler} from '../hooks/useBackHandler';
import {useIsTopOverlay} from '../OverlayProvider';

/**
 * A modal layer above the navigator. It is inert while `isOpen` is false, for an exit animation.
 * The portal drops the contexts below OverlayProvider, so the screen's navigation and language are
 * passed on.
 */
export default function Overlay({isOpen, label, onClose, children}) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const i18nContext = useContext(I18nContext);
  // The portal host lists overlays by index. Without a key, one would inherit the closed panel of
  // the overlay below it when that one unmounts.
  const key = useId();
  const isTop = useIsTopOverlay(isOpen);
  useBackHandler(isTop, onClose);

  // Both would cover a sheet's buttons.
  useEffect(() => {
    Keyboard.dismiss();
    Toast.hide();
  }, []);

  return (
    <Portal>
      <NavigationContext key={key} value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            aria-label={label}
            aria-modal={isTop}
            aria-hidden={!isTop}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}>
            <I18nContext value={i18nContext}>{children}</I18nContext>
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  inert: {pointerEvents: 'none'},
});
