import {PortalProvider} from '@gorhom/portal';
import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ToastHost from './components/ToastHost';

const SetOpenCountContext = createContext(null);

/** Hides the screens from screen readers while `isOpen` is true. */
export function useOverlayRegistration(isOpen) {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [isOpen, setOpenCount]);
}

/** Hosts sheets and toasts above `children`. Sheet content sees the contexts above this provider. */
export default function OverlayProvider({children}) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <View style={styles.fill}>
        <PortalProvider>
          <View style={styles.fill} aria-hidden={openCount > 0} collapsable={false}>
            {children}
          </View>
        </PortalProvider>
      </View>
      <ToastHost />
    </SetOpenCountContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
