import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';

/** A decorative icon on a tinted square. `tone` is a key of `theme.tones`. */
export default function IconTile({icon: Icon, tone = 'neutral', size = 36}) {
  const {tint, text} = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint},
      ]}>
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
