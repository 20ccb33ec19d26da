import {Image, StyleSheet, View} from 'react-native';
import Scrim from './Scrim';

/** Fills its parent with the image, darkened behind the status bar. */
export default function StartImage({uri}) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} />
      <Scrim startOpacity={0.45} endOpacity={0} fadeHeight={120} />
    </View>
  );
}
