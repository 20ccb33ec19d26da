import {getCardCrop} from './cardFrame';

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

test('stays inside a photo that is lower than the region', () => {
  const crop = getCardCrop({width: 800, height: 400}, {width: 4000, height: 3000});

  expect(crop).toMatchObject({y: 0, height: 1});
});
