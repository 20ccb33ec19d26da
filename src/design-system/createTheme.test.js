import {DEFAULT_PRIMARY_COLOR, getContrastRatio, MIN_TEXT_CONTRAST} from '@fairjot/domain';
import fc from 'fast-check';
import {createTheme} from './createTheme';

const anyColor = fc
  .integer({min: 0, max: 0xffffff})
  .map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);
const examples = [['#FFFFFF'], ['#FFFF00'], ['#000000'], ['#777777'], [DEFAULT_PRIMARY_COLOR]];

function listTextPairs({colors, tones, avatarTones, gradient}) {
  const pageColors = [colors.background, colors.surface];
  const tintedColors = [
    ...pageColors,
    colors.primaryTint,
    colors.primaryTintSubtle,
    colors.neutralTint,
  ];
  const pairWith = (text, backgrounds) => backgrounds.map(background => [text, background]);
  return [
    ...pairWith(colors.onPrimary, [colors.primary, ...gradient]),
    ...pairWith(colors.onDanger, [colors.danger]),
    ...pairWith(colors.textPrimary, tintedColors),
    ...pairWith(colors.textSecondary, tintedColors),
    ...pairWith(colors.primaryText, tintedColors),
    ...Object.values(tones).flatMap(({text, tint}) => pairWith(text, [tint, ...pageColors])),
    ...avatarTones.map(({text, tint}) => [text, tint]),
  ];
}

describe.each(['light', 'dark'])('%s theme', scheme => {
  test('keeps all text at 4.5:1 for any team color', () => {
    const property = fc.property(anyColor, color => {
      const failingPairs = listTextPairs(createTheme(color, scheme)).filter(
        ([text, background]) => getContrastRatio(text, background) < MIN_TEXT_CONTRAST,
      );
      expect(failingPairs).toEqual([]);
    });
    fc.assert(property, {seed: 1, numRuns: 500, examples});
  });

  test.each(['background', 'surface', 'border', 'neutralTint'])(
    'has the same %s for a red and a green team',
    name => {
      const [red, green] = ['#C8102E', '#007A33'].map(color => createTheme(color, scheme).colors);
      expect(red[name]).toBe(green[name]);
    },
  );

  test('keeps a primary button distinct from the surface for any team color', () => {
    const property = fc.property(anyColor, color => {
      const {colors} = createTheme(color, scheme);
      expect(getContrastRatio(colors.primary, colors.surface)).toBeGreaterThanOrEqual(1.3);
    });
    fc.assert(property, {seed: 1, numRuns: 200, examples});
  });
});

test('uses a visible team color unchanged', () => {
  expect(createTheme('#C2410C', 'light').colors.primary).toBe('#C2410C');
});
