import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../ThemeProvider';
import {WHITE} from '../tokens/colors';
import {radius} from '../tokens/layout';
import {durations} from '../tokens/motion';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so the track is a drawing and not a second control. */
export default function SwitchRow({label, description, icon, value, onChange, isDisabled}) {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: durations.short})}],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={description}
      icon={icon}
      haptic="selection"
      isDisabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, {backgroundColor: value ? colors.primary : colors.iconMuted}]}>
          <Animated.View
            style={[styles.thumb, {backgroundColor: value ? colors.onPrimary : WHITE}, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: radius.full},
  thumb: {width: 22, height: 22, borderRadius: radius.full},
});
