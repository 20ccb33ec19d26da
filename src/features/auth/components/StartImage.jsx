import {useId} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {mediaColors} from '../../../design-system';

// [offset, opacity]: dark behind the status bar and the text, clear between them.
const SCRIM_STOPS = [
  [0, 0.45],
  [0.2, 0],
  [0.45, 0.05],
  [0.7, 0.62],
  [1, 0.8],
];

/** Fills its parent with the image, under a scrim that keeps white text readable. */
export default function StartImage({uri}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              {SCRIM_STOPS.map(([offset, opacity]) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={mediaColors.background}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
