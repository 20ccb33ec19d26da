import {createContext, useCallback, useContext, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_SLOP = 32;

const TapGuardContext = createContext(() => true);

function isDoubleTap(firstTap, secondTap) {
  return (
    secondTap.timeStamp - firstTap.timeStamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.abs(secondTap.x - firstTap.x) <= DOUBLE_TAP_SLOP &&
    Math.abs(secondTap.y - firstTap.y) <= DOUBLE_TAP_SLOP
  );
}

/**
 * Returns `acceptTap(pressEvent, {isRepeatable})`, which is false for the second tap of a double
 * tap. A tap with `isRepeatable` is never the first tap of one.
 */
export function useTapGuard() {
  return useContext(TapGuardContext);
}

/**
 * Makes a double tap act once, whatever the first tap has moved under the finger. Controls compare
 * the native event times, which stay correct while the JavaScript thread is busy. A transparent
 * view over the tapped point protects what is not a control, such as an input or a canvas.
 */
export default function TapGuardProvider({children}) {
  const lastTapRef = useRef(null);
  const [coveredTap, setCoveredTap] = useState(null);

  const acceptTap = useCallback((pressEvent, {isRepeatable = false} = {}) => {
    const {pageX: x, pageY: y} = pressEvent?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no position.
    if (x === undefined) {
      return true;
    }
    const tap = {x, y, timeStamp: pressEvent.timeStamp};
    if (lastTapRef.current && isDoubleTap(lastTapRef.current, tap)) {
      return false;
    }
    if (!isRepeatable) {
      lastTapRef.current = tap;
      setCoveredTap(tap);
    }
    return true;
  }, []);

  useEffect(() => {
    if (!coveredTap) {
      return undefined;
    }
    const timer = setTimeout(() => setCoveredTap(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [coveredTap]);

  return (
    <TapGuardContext value={acceptTap}>
      {children}
      {coveredTap && (
        <View aria-hidden collapsable={false} style={styles.layer}>
          <View
            collapsable={false}
            style={[styles.cover, {left: coveredTap.x, top: coveredTap.y}]}
          />
        </View>
      )}
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none'},
  cover: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
