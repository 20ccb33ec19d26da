import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Star} from '../icons';
import {useTheme} from '../ThemeProvider';
import {sizes} from '../tokens/layout';
import Pressable from './Pressable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** Five radio buttons named "label: n stars". `value` is 1 to 5, or null when unrated. */
export default function StarRating({label, value, onChange, isDisabled}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_COUNTS.map(count => (
        <Pressable
          key={count}
          role="radio"
          aria-label={`${label}: ${t('starCount', {count})}`}
          aria-checked={count === value}
          isDisabled={isDisabled}
          isRepeatable
          haptic="selection"
          pressedScale={0.8}
          onPress={() => onChange(count)}
          style={styles.star}>
          <Star
            size={26}
            strokeWidth={1.75}
            color={count <= value ? colors.star : colors.iconMuted}
            fill={count <= value ? colors.star : 'none'}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
