import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {encode} from 'uqr';
import {qrCodeColors} from '../tokens/colors';
import {radius} from '../tokens/layout';

// The margin that ISO 18004 requires, in modules.
const QUIET_ZONE = 4;

function createSymbol(value) {
  // A screen shows no damage, so the lowest correction level keeps the modules large.
  const {size, data} = encode(value, {ecc: 'L', boostEcc: true, border: QUIET_ZONE});
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {moduleCount: size, path: squares.join('')};
}

/** Encodes `value`, at most 2,953 bytes of UTF-8. It is `size` wide, or as wide as its parent allows. */
export default function QrCode({value, label, size = 240, style}) {
  const {moduleCount, path} = useMemo(() => createSymbol(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={[styles.tile, {width: size}, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={qrCodeColors.dark} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    maxWidth: '100%',
    aspectRatio: 1,
    borderRadius: radius.lg,
    backgroundColor: qrCodeColors.light,
  },
});
