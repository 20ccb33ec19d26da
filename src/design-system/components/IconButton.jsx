import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {mediaColors} from '../tokens/colors';
import {radius, sizes} from '../tokens/layout';
import Pressable from './Pressable';

function getVariantColors(variant, colors) {
  return {
    tinted: {background: colors.primaryTint, foreground: colors.primaryText},
    filled: {background: colors.primary, foreground: colors.onPrimary},
    plain: {background: 'transparent', foreground: colors.textSecondary},
    danger: {background: colors.dangerTint, foreground: colors.danger},
    media: {background: mediaColors.control, foreground: mediaColors.foreground},
  }[variant];
}

/** `variant`: tinted, filled, plain, danger or media (on a camera image or photo). */
export default function IconButton({
  icon: Icon,
  label,
  variant = 'tinted',
  color,
  isFilled = false,
  isRound = false,
  size = sizes.touchTarget,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {background, foreground} = getVariantColors(variant, colors);
  const iconColor = colors[color] ?? color ?? foreground;
  const iconElement = useMemo(
    () => <Icon size={20} color={iconColor} fill={isFilled ? iconColor : 'none'} />,
    [Icon, iconColor, isFilled],
  );
  return (
    <Pressable
      aria-label={label}
      pressedScale={0.92}
      style={[
        styles.button,
        isRound && styles.round,
        {width: size, height: size, backgroundColor: background},
        style,
      ]}
      {...props}>
      {iconElement}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.control},
  round: {borderRadius: radius.full},
});
