import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {createOpaquePng, images} from './images';
import {entries} from './testing/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./testing/fileSystemMock'));
jest.mock('react-native-nitro-image', () => ({Images: {}}));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: base64 => new Uint8Array(Buffer.from(base64, 'base64')),
}));

const PHOTO_URI = 'file:///photo.jpg';
let bitmaps;
let savedOperations;
let rawPixels;

/** A bitmap that records the operations that produced it. */
function createBitmap(width, height, operations = []) {
  const deriveImage = async (newWidth, newHeight, operation) =>
    createBitmap(newWidth, newHeight, [...operations, operation]);
  const bitmap = {
    width,
    height,
    operations,
    dispose: jest.fn(),
    rotateAsync: degrees =>
      deriveImage(...(degrees === 180 ? [width, height] : [height, width]), `rotate ${degrees}`),
    mirrorHorizontallyAsync: () => deriveImage(width, height, 'mirror'),
    resizeAsync: (newWidth, newHeight) => deriveImage(newWidth, newHeight, 'resize'),
    cropAsync: (left, top, right, bottom) =>
      deriveImage(right - left, bottom - top, `crop at ${left},${top}`),
    renderIntoAsync: async image => createBitmap(width, height, [...image.operations, 'flatten']),
    toRawPixelDataAsync: async () => ({buffer: Uint32Array.from(rawPixels).buffer}),
    async saveToFileAsync(path, format) {
      savedOperations = [...operations, `save ${format}`];
    },
  };
  bitmaps.push(bitmap);
  return bitmap;
}

/** The start of a JPEG file whose Exif segment has only the orientation tag. */
function createJpegHeader(orientation) {
  const exifSegment = `ffe10022 457869660000 4d4d002a00000008 0001 011200030000000100 0${orientation} 0000 00000000`;
  return Buffer.from(`ffd8 ${exifSegment} ffd9`.replaceAll(' ', ''), 'hex');
}

function setPhoto({platformName = 'android', orientation = 1} = {}) {
  jest.replaceProperty(Platform, 'OS', platformName);
  entries.set('/photo.jpg', createJpegHeader(orientation));
}

beforeEach(() => {
  bitmaps = [];
  Images.loadFromFileAsync = async () => createBitmap(4000, 3000);
  Images.createBlankImageAsync = async (width, height) => createBitmap(width, height);
  setPhoto();
});

test.each([
  [2000, {width: 2000, height: 1500}],
  [5000, {width: 4000, height: 3000}],
])('fits a 4000 × 3000 photo into %i pixels without enlarging', async (maxDimension, expected) => {
  expect(await images.resizeImage(PHOTO_URI, {maxDimension})).toMatchObject(expected);
});

test.each([
  [1, []],
  [2, ['mirror']],
  [3, ['rotate 180']],
  [5, ['rotate 90', 'mirror']],
  [6, ['rotate 90']],
  [8, ['rotate 270']],
])('applies Exif orientation %i on Android', async (orientation, expectedOperations) => {
  setPhoto({orientation});
  await images.resizeImage(PHOTO_URI, {maxDimension: 2000});
  expect(savedOperations).toEqual([...expectedOperations, 'resize', 'flatten', 'save jpg']);
});

test('leaves the Exif orientation to UIImage on iOS', async () => {
  setPhoto({platformName: 'ios', orientation: 6});
  await images.resizeImage(PHOTO_URI, {maxDimension: 2000});
  expect(savedOperations).not.toContain('rotate 90');
});

test('applies maxDimension to the cropped region of the upright image', async () => {
  setPhoto({orientation: 6});
  const crop = {x: 0.1, y: 0.3, width: 0.8, height: 0.4};
  const result = await images.resizeImage(PHOTO_URI, {maxDimension: 1200, getCrop: () => crop});
  expect(result).toMatchObject({width: 1200, height: 800});
});

test('passes the upright size to getCrop', async () => {
  setPhoto({orientation: 6});
  const getCrop = jest.fn();
  await images.resizeImage(PHOTO_URI, {maxDimension: 1200, getCrop});
  expect(getCrop).toHaveBeenCalledWith(expect.objectContaining({width: 3000, height: 4000}));
});

test('clamps a crop that exceeds the image', async () => {
  const crop = {x: -0.1, y: 0.5, width: 1.2, height: 0.6};
  const result = await images.resizeImage(PHOTO_URI, {maxDimension: 9000, getCrop: () => crop});
  expect(result).toMatchObject({width: 4000, height: 1500});
});

test('keeps the transparency of a PNG', async () => {
  await images.resizeImage(PHOTO_URI, {maxDimension: 500, format: 'png'});
  expect(savedOperations).toEqual(['resize', 'save png']);
});

test('frees every bitmap after a failure', async () => {
  Images.createBlankImageAsync = () => Promise.reject(new Error('out of memory'));
  await images.resizeImage(PHOTO_URI, {maxDimension: 2000}).catch(() => {});
  expect(bitmaps.map(bitmap => bitmap.dispose.mock.calls.length)).toEqual([1, 1]);
});

describe('createOpaquePng', () => {
  const WHITE_PIXEL = 0xffffffff;
  const INK_PIXEL = 0xff1c1312;

  test('saves a drawing on white', async () => {
    rawPixels = [WHITE_PIXEL, INK_PIXEL, WHITE_PIXEL];
    await createOpaquePng('/drawing.png');
    expect(savedOperations).toEqual(['flatten', 'save png']);
  });

  test('resolves to null for a blank drawing', async () => {
    rawPixels = [WHITE_PIXEL, WHITE_PIXEL, WHITE_PIXEL];
    expect(await createOpaquePng('/drawing.png')).toBeNull();
  });
});
