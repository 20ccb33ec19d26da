import {Pressable as NativePressable} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {usePlatform} from '../../contexts';
import {useTapGuard} from '../TapGuardProvider';
import {pressSpring} from '../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

/**
 * The base of every control: springs and dims on press, and plays `haptic` if it is set. A double
 * tap presses once. Set `isRepeatable` on a control that users tap in quick succession.
 */
export default function Pressable({
  role = 'button',
  isDisabled = false,
  isRepeatable = false,
  disabledOpacity = DISABLED_OPACITY,
  pressedScale = 0.97,
  haptic,
  onPress,
  style,
  ...props
}) {
  const {haptics} = usePlatform();
  const acceptTap = useTapGuard();
  const pressProgress = useSharedValue(0);
  const restOpacity = isDisabled ? disabledOpacity : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{scale: 1 - pressProgress.get() * (1 - pressedScale)}],
  }));

  function handlePress(event) {
    if (!acceptTap(event, {isRepeatable})) {
      return;
    }
    if (haptic) {
      haptics.playHaptic(haptic);
    }
    onPress?.();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, pressSpring))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
