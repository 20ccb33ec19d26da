import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {prepareImage} from '../../src/recognition/prepareImage.js';
import {readFixture} from './support/images.js';

const createBlank = (width, height, background = 'white') =>
  sharp({create: {width, height, channels: 4, background}});

describe('prepareImage', () => {
  test.each([
    {name: 'shrinks a large photo', input: [4000, 2000], expected: {width: 1800, height: 900}},
    {name: 'enlarges a thumbnail', input: [250, 150], expected: {width: 1000, height: 600}},
  ])('$name', async ({input, expected}) => {
    const image = await prepareImage(
      await createBlank(...input)
        .jpeg()
        .toBuffer(),
    );

    expect(image).toMatchObject(expected);
  });

  test('applies the EXIF orientation', async () => {
    const jpeg = await createBlank(500, 250).withMetadata({orientation: 6}).jpeg().toBuffer();

    expect(await prepareImage(jpeg)).toMatchObject({width: 500, height: 1000});
  });

  test('turns transparent pixels into one white channel', async () => {
    const {pixels, width, height} = await prepareImage(
      await createBlank(100, 100, '#0000').png().toBuffer(),
    );

    expect([pixels.length, pixels[0]]).toEqual([width * height, 255]);
  });

  test.each([
    {name: 'yellow on white', paper: '#ffffff', ink: '#ffee00'},
    {name: 'dark blue on charcoal', paper: '#2b2b2e', ink: '#142896'},
  ])('keeps $name apart', async ({paper, ink}) => {
    const spot = await createBlank(100, 100, ink).png().toBuffer();
    const png = await createBlank(1000, 600, paper)
      .composite([{input: spot, left: 0, top: 0}])
      .png()
      .toBuffer();

    const {pixels} = await prepareImage(png);

    expect(Math.abs(pixels[0] - pixels.at(-1))).toBeGreaterThan(40);
  });

  test('accepts a grayscale JPEG', async () => {
    const jpeg = await createBlank(100, 100).toColorspace('b-w').jpeg().toBuffer();

    expect(new Set((await prepareImage(jpeg)).pixels)).toEqual(new Set([255]));
  });

  test('refuses HEIC bytes and names the type', async () => {
    const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

    await expect(prepareImage(heic)).rejects.toMatchObject({
      code: 'UNSUPPORTED_FILE_TYPE',
      message: expect.stringContaining('image/heic'),
    });
  });

  test('refuses an empty file', async () => {
    await expect(prepareImage(Buffer.alloc(0))).rejects.toMatchObject({
      code: 'UNSUPPORTED_FILE_TYPE',
    });
  });

  test.each([100, 20_000])('refuses a JPEG truncated to %i bytes', async byteCount => {
    const truncated = (await readFixture('shadow.jpg')).subarray(0, byteCount);

    await expect(prepareImage(truncated)).rejects.toMatchObject({code: 'FILE_CORRUPT'});
  });

  test('refuses an image of too many pixels and names its size', async () => {
    const jpeg = await createBlank(16, 16).jpeg().toBuffer();
    const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(9000, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(9000, frameHeaderIndex + 7);

    await expect(prepareImage(jpeg)).rejects.toMatchObject({
      code: 'IMAGE_TOO_LARGE',
      message: expect.stringContaining('9000×9000'),
    });
  });
});
