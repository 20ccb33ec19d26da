export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** Base values. `createTheme` derives the tints and adjusts text colors for contrast. */
export const lightPalette = {
  background: '#F6F7F9',
  surface: WHITE,
  border: '#E4E5EB',
  textPrimary: '#12131C',
  textSecondary: '#565C72',
  iconMuted: '#868BA0',
  success: '#15803D',
  warning: '#B45309',
  danger: '#C81E1E',
  star: '#F59E0B',
  scrim: 'rgba(13, 13, 22, 0.5)',
};

export const darkPalette = {
  background: '#0D0D16',
  surface: '#171724',
  border: '#282839',
  textPrimary: '#F3F3F9',
  textSecondary: '#A6A9BE',
  iconMuted: '#73768C',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  star: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

/** The dark theme's tuned values for `DEFAULT_PRIMARY_COLOR`. */
export const darkDefaultPrimary = {fill: '#5A50E6', text: '#A9A4FF'};

/** For controls on a camera image or a photo, in both themes. */
export const mediaColors = {
  background: '#0D0D16',
  foreground: WHITE,
  control: 'rgba(60, 60, 68, 0.72)',
};

// The same in both themes: some scanners cannot read an inverted code.
export const qrCodeColors = {dark: '#000000', light: WHITE};

export const avatarHues = ['#0F766E', '#4338CA', '#BE185D', '#B45309', '#0369A1', '#7E22CE'];
