import sharp from 'sharp';
import {expect, test} from 'vitest';
import {addPlateToLightLogo} from '../../src/services/media/lightLogos.js';

const drawBar = (fill, x = 10) => `<rect x="${x}" y="20" width="80" height="40" fill="${fill}"/>`;
const renderLogo = shapes =>
  sharp(Buffer.from(`<svg width="200" height="80">${shapes}</svg>`))
    .png()
    .toBuffer();

test.each([
  ['white', drawBar('#fff')],
  ['white beside a red mark', drawBar('#c00') + drawBar('#fff', 110)],
])('puts a logo that is %s on a dark plate', async (_, shapes) => {
  const {dominant, isOpaque} = await sharp(
    await addPlateToLightLogo(await renderLogo(shapes)),
  ).stats();

  expect([isOpaque, dominant.r < 32]).toEqual([true, true]);
});

test.each([
  ['dark', drawBar('#123')],
  [
    'white inside a red shape',
    '<rect x="4" y="4" width="190" height="70" fill="#c00"/>' + drawBar('#fff', 60),
  ],
  ['on its own white background', '<rect width="200" height="80" fill="#fff"/>' + drawBar('#123')],
])('leaves a logo that is %s unchanged', async (_, shapes) => {
  const logo = await renderLogo(shapes);

  expect(await addPlateToLightLogo(logo)).toBe(logo);
});
