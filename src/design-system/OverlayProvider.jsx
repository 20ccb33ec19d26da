import {PortalProvider} from '@gorhom/portal';
import {createContext, useContext, useEffect, useId, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ToastHost from './components/ToastHost';
import TapGuardProvider from './TapGuardProvider';

const OverlayStackContext = createContext(null);

/** Keeps the caller on the stack of overlays while `isOpen`, and returns whether it is the top one. */
export function useIsTopOverlay(isOpen) {
  const id = useId();
  const {openIds, setOpenIds} = useContext(OverlayStackContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(openId => openId !== id));
  }, [id, isOpen, setOpenIds]);
  return isOpen && openIds[openIds.length - 1] === id;
}

/** Hosts sheets and toasts above `children`. Sheet content sees the contexts above this provider. */
export default function OverlayProvider({children}) {
  const [openIds, setOpenIds] = useState([]);
  const overlayStack = useMemo(() => ({openIds, setOpenIds}), [openIds]);
  const isOverlayOpen = openIds.length > 0;
  return (
    <OverlayStackContext value={overlayStack}>
      <TapGuardProvider>
        <View style={styles.fill}>
          <PortalProvider>
            <View style={styles.fill} aria-hidden={isOverlayOpen} collapsable={false}>
              {children}
            </View>
          </PortalProvider>
        </View>
        <ToastHost isOverlayOpen={isOverlayOpen} />
      </TapGuardProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
