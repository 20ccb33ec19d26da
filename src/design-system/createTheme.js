import {
  DEFAULT_PRIMARY_COLOR,
  getContrastRatio,
  getReadableColor,
  getTextColorOn,
  mixColors,
} from '@fairjot/domain';
import {
  avatarHues,
  BLACK,
  darkDefaultPrimary,
  darkPalette,
  lightPalette,
  WHITE,
} from './tokens/colors';
import {radius, sizes, spacing} from './tokens/layout';

const MIN_FILL_CONTRAST = {light: 1.3, dark: 2.5};
const MIN_TINT_HUE_CONTRAST = 1.7;
const TINT_FRACTION = {light: 0.13, dark: 0.14};

/** Shifts a fill that would vanish on the surface, such as white in the light theme. */
function getVisibleFill(color, palette, minimumRatio) {
  let fill = color;
  while (getContrastRatio(fill, palette.surface) < minimumRatio) {
    fill = mixColors(fill, palette.textPrimary, 0.04);
  }
  return fill;
}

function createTone(color, palette, tintFraction) {
  const tint = mixColors(palette.surface, color, tintFraction);
  return {tint, text: getReadableColor(color, tint)};
}

/** The gradient moves away from its text color, so the start color has the lowest contrast. */
function createGradient(fill, textColor) {
  return [fill, mixColors(fill, textColor === WHITE ? BLACK : WHITE, 0.32)];
}

function getPrimaryColors(primaryColor, palette, scheme) {
  if (scheme === 'dark' && primaryColor.toUpperCase() === DEFAULT_PRIMARY_COLOR) {
    return darkDefaultPrimary;
  }
  const fill = getVisibleFill(primaryColor, palette, MIN_FILL_CONTRAST[scheme]);
  return {fill, text: fill};
}

/**
 * Returns the colors for `scheme` ('light' or 'dark'), with `primaryColor` (#RRGGBB) as the accent.
 * Surfaces stay neutral, so that a red brand never looks like an error.
 * `primary` is a fill for `onPrimary` text; `primaryText` is the readable form for text and icons.
 */
export function createTheme(primaryColor, scheme) {
  const isDark = scheme === 'dark';
  const palette = isDark ? darkPalette : lightPalette;
  const tintFraction = TINT_FRACTION[scheme];
  const {fill, text} = getPrimaryColors(primaryColor, palette, scheme);
  const onPrimary = getTextColorOn(fill);
  const hue = getVisibleFill(fill, palette, MIN_TINT_HUE_CONTRAST);
  const primaryTintFraction = isDark ? 0.24 : tintFraction;
  const primaryTint = mixColors(palette.surface, hue, primaryTintFraction);

  const neutral = createTone(palette.textSecondary, palette, tintFraction);
  const getReadableOnTints = color =>
    [primaryTint, neutral.tint].reduce((readable, tint) => getReadableColor(readable, tint), color);

  const tones = {
    primary: {tint: primaryTint, text: getReadableOnTints(text)},
    neutral,
    success: createTone(palette.success, palette, tintFraction),
    warning: createTone(palette.warning, palette, tintFraction),
    danger: createTone(palette.danger, palette, tintFraction),
  };

  const colors = {
    ...palette,
    textSecondary: getReadableOnTints(palette.textSecondary),
    primary: fill,
    onPrimary,
    primaryText: tones.primary.text,
    primaryTint,
    primaryTintSubtle: mixColors(palette.surface, hue, primaryTintFraction / 2),
    neutralTint: tones.neutral.tint,
    neutralTintSubtle: mixColors(palette.surface, palette.textSecondary, tintFraction / 2),
    success: tones.success.text,
    successTint: tones.success.tint,
    warning: tones.warning.text,
    warningTint: tones.warning.tint,
    danger: tones.danger.text,
    dangerTint: tones.danger.tint,
    onDanger: getTextColorOn(tones.danger.text),
  };

  return {
    isDark,
    colors,
    tones,
    avatarTones: avatarHues.map(color => createTone(color, palette, isDark ? 0.28 : 0.17)),
    gradient: createGradient(fill, onPrimary),
    cardShadow: isDark ? undefined : '0 1px 3px rgba(18, 19, 28, 0.05)',
    spacing,
    radius,
    sizes,
  };
}
