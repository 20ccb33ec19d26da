import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {mediaColors} from '../tokens/colors';
import {radius, sizes} from '../tokens/layout';
import Pressable from './Pressable';

function getVariantColors(variant, colors) {
  return {
    tinted: {background: colors.neutralTint, foreground: colors.textPrimary},
    filled: {background: colors.primary, foreground: colors.onPrimary},
    plain: {background: 'transparent', foreground: colors.textSecondary},
    danger: {background: colors.dangerTint, foreground: colors.danger},
    media: {background: mediaColors.control, foreground: mediaColors.foreground},
  }[variant];
}

// An icon is several SVG elements, and rarely changes when its button renders.
const ButtonIcon = memo(function ButtonIcon({icon: Icon, color, isFilled}) {
  return <Icon size={20} color={color} fill={isFilled ? color : 'none'} />;
});

/** `variant`: tinted, filled, plain, danger or media (on a camera image or photo). */
export default function IconButton({
  icon,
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
      <ButtonIcon icon={icon} color={iconColor} isFilled={isFilled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.control},
  round: {borderRadius: radius.full},
});
