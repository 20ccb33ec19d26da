import fc from 'fast-check';
import {getContrastRatio, getReadableColor, getTextColorOn, normalizeHexColor} from './color.js';

const hexColor = fc.nat(0xffffff).map(value => `#${value.toString(16).padStart(6, '0')}`);

test('gives black on white the ratio 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('finds a readable text color on any color', () => {
  fc.assert(
    fc.property(hexColor, color => {
      expect(getContrastRatio(getTextColorOn(color), color)).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 1},
  );
});

test('makes any color readable on any background', () => {
  fc.assert(
    fc.property(hexColor, hexColor, (color, background) => {
      const readableColor = getReadableColor(color, background);
      expect(getContrastRatio(readableColor, background)).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 1},
  );
});

test.each(['f80', ' #ff8800 ', 'FF8800'])('reads the color %j', input => {
  expect(normalizeHexColor(input)).toBe('#FF8800');
});
