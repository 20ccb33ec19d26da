import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';
import Pressable from './Pressable';

/** With `onPress` the card is a button and must not contain another button. */
export default function Card({isPadded = true, onPress, style, ...props}) {
  const {colors, cardShadow} = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    {backgroundColor: colors.surface, borderColor: colors.border, boxShadow: cardShadow},
    style,
  ];
  return onPress ? (
    <Pressable onPress={onPress} pressedScale={0.985} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.lg, borderWidth: 1},
  padded: {padding: spacing.lg, gap: spacing.sm},
});
