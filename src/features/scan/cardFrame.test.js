import {getCardCrop, getFrameSize} from './cardFrame';

const viewSize = {width: 400, height: 800};

test('crops to the frame and its margin when the view shows the whole photo', () => {
  const crop = getCardCrop(viewSize, {width: 2000, height: 4000});

  expect(crop.width).toBeCloseTo(0.986, 3);
  expect(crop.height).toBeCloseTo(0.528, 3);
});

test('leaves out the sides of a photo that is wider than the view', () => {
  const crop = getCardCrop(viewSize, {width: 3000, height: 4000});

  expect(crop.width).toBeCloseTo(0.657, 3);
  expect(crop.x).toBeCloseTo(0.171, 3);
});

test.each([
  ['a landscape view', {width: 1100, height: 800}, 400],
  ['a small phone', {width: 320, height: 550}, 220],
])('keeps the frame clear of the controls on %s', (name, view, expectedHeight) => {
  expect(getFrameSize(view).height).toBeCloseTo(expectedHeight);
});

test('makes the frame square on a phone, for an upright badge', () => {
  expect(getFrameSize(viewSize)).toEqual({width: 352, height: 352});
});

test("keeps a badge whole that exceeds the frame's height by 15%", () => {
  const crop = getCardCrop(viewSize, {width: 2000, height: 4000});

  expect(crop.height * viewSize.height).toBeGreaterThan(1.15 * getFrameSize(viewSize).height);
});

test.each([
  [
    {width: 800, height: 400},
    {width: 4000, height: 3000},
  ],
  [
    {width: 400, height: 800},
    {width: 2000, height: 4000},
  ],
])('stays inside the photo for the view %j and the photo %j', (view, photo) => {
  const {x, y} = getCardCrop(view, photo);

  expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
});
