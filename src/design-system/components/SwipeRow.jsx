import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';
import {durations} from '../tokens/motion';
import Pressable from './Pressable';
import Text from './Text';

const ACTION_WIDTH = 84;
const ACTIVATION_DISTANCE = 14;
const VELOCITY_PROJECTION_SECONDS = 0.1;

/**
 * Reveals `actions` (`[{label, icon, tone?, onPress}]`) on a left swipe. They mount only during a
 * swipe, which keeps list rows cheap, so each action also needs a visible control elsewhere.
 * `children` is a function of `isRevealed` that returns an opaque row; the row ignores presses
 * while that is true, as releasing a swipe is not a tap. In a recycling list, pass `itemId`.
 */
export default function SwipeRow({actions, itemId, style, children}) {
  const {tones} = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));
  const enabledActions = actions.filter(Boolean);
  const openOffset = -enabledActions.length * (ACTION_WIDTH + spacing.sm);

  const resetOffset = useEffectEvent(() => {
    if (isRevealed) {
      offset.set(0);
      setIsRevealed(false);
    }
  });
  useEffect(() => resetOffset(), [itemId]);

  const animateOffset = useCallback(
    targetOffset => {
      'worklet';
      offset.set(
        withTiming(targetOffset, {duration: durations.short}, isFinished => {
          if (isFinished && targetOffset === 0) {
            scheduleOnRN(setIsRevealed, false);
          }
        }),
      );
    },
    [offset],
  );

  function runAction(onPress) {
    animateOffset(0);
    onPress();
  }

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsRevealed, true))
        .onChange(({changeX}) => offset.set(clamp(offset.get() + changeX, openOffset, 0)))
        .onEnd(({velocityX}) => {
          const projectedOffset = offset.get() + velocityX * VELOCITY_PROJECTION_SECONDS;
          animateOffset(projectedOffset < openOffset / 2 ? openOffset : 0);
        }),
    [offset, openOffset, animateOffset],
  );

  return (
    <View style={style}>
      {isRevealed && (
        <View style={styles.actions}>
          {enabledActions.map(({label, icon: Icon, tone = 'primary', onPress}) => (
            <Pressable
              key={label}
              haptic="impact"
              onPress={() => runAction(onPress)}
              style={[styles.action, {backgroundColor: tones[tone].tint}]}>
              <Icon size={20} color={tones[tone].text} />
              <Text
                variant="captionStrong"
                color={tones[tone].text}
                align="center"
                maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
      <GestureDetector gesture={pan}>
        <Animated.View style={offsetStyle}>
          {children(isRevealed)}
          {isRevealed && (
            <Pressable
              aria-hidden
              onPress={() => animateOffset(0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.lg,
  },
});
