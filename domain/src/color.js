export const DEFAULT_PRIMARY_COLOR = '#4338CA';
/** The WCAG AA contrast ratio for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIX_STEP_COUNT = 20;

/** Accepts typed forms such as `f80` and ` #ff8800 `, and returns `#FF8800`. */
export function normalizeHexColor(value) {
  const digits = value.trim().replace(/^#/, '').toUpperCase();
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function isValidHexColor(value) {
  return /^#[0-9A-F]{6}$/i.test(value);
}

function parseChannels(color) {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map(channel => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns `fromColor` at `fraction` 0 and `toColor` at `fraction` 1. */
export function mixColors(fromColor, toColor, fraction) {
  const toChannels = parseChannels(toColor);
  const channels = parseChannels(fromColor).map((channel, index) =>
    Math.round(channel + (toChannels[index] - channel) * fraction),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns white or black. One of the two reaches `MIN_TEXT_CONTRAST` on every color. */
export function getTextColorOn(backgroundColor) {
  return getContrastRatio(WHITE, backgroundColor) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Darkens or lightens `color` just enough to be read as text on `backgroundColor`. */
export function getReadableColor(color, backgroundColor) {
  const extremeColor = getTextColorOn(backgroundColor);
  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    const candidate = mixColors(color, extremeColor, step / MIX_STEP_COUNT);
    if (getContrastRatio(candidate, backgroundColor) >= MIN_TEXT_CONTRAST) {
      return candidate;
    }
  }
  return extremeColor;
}
