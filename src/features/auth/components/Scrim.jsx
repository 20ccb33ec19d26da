import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {mediaColors} from '../../../design-system';

/** Darkens an image from `startOpacity` to `endOpacity` over `fadeHeight`, and evenly below. */
export default function Scrim({startOpacity, endOpacity, fadeHeight, style}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1="0"
            y1="0"
            x2="0"
            y2={fadeHeight}>
            <Stop offset="0" stopColor={mediaColors.background} stopOpacity={startOpacity} />
            <Stop offset="1" stopColor={mediaColors.background} stopOpacity={endOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
