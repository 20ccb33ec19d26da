import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {analyzeLayout} from '../../src/recognition/layout/analyzeLayout.js';
import {checkPolarity} from '../../src/recognition/layout/checkPolarity.js';
import {findConnectedComponents} from '../../src/recognition/layout/connectedComponents.js';
import {estimatePerspective} from '../../src/recognition/layout/correctPerspective.js';
import {cropLine} from '../../src/recognition/layout/cropLine.js';
import {detectLines} from '../../src/recognition/layout/detectLines.js';
import {
  applyMedianFilter,
  closeImage,
  dilateImage,
  downsampleImage,
} from '../../src/recognition/layout/filters.js';
import {measureWords} from '../../src/recognition/layout/measureWords.js';
import {RENDERINGS} from '../../src/recognition/layout/renderings.js';
import {prepareImage} from '../../src/recognition/prepareImage.js';
import {CARD_TEXTS, createTestImage, drawCard, readFixture} from './support/images.js';

async function prepareCard(transform = image => image, options = {}) {
  return prepareImage(
    await transform(sharp(await drawCard(options)))
      .png()
      .toBuffer(),
  );
}

const EMAIL = CARD_TEXTS.at(-1);

const addShapes = shapes => image =>
  image.composite([{input: Buffer.from(`<svg width="1050" height="600">${shapes}</svg>`)}]);

describe('filters', () => {
  test.each([
    {
      name: 'downsampleImage averages blocks',
      filter: image => downsampleImage(image, 2),
      rows: [
        [0, 10, 8, 8],
        [20, 10, 8, 8],
      ],
      expected: [10, 8],
    },
    {
      name: 'applyMedianFilter removes a spike and keeps an edge',
      filter: image => applyMedianFilter(image, 1),
      rows: [[5, 5, 90, 5, 5, 40, 40]],
      expected: [5, 5, 5, 5, 5, 40, 40],
    },
    {
      name: 'dilateImage spreads the maximum',
      filter: image => dilateImage(image, 1),
      rows: [[0, 0, 7, 0, 0]],
      expected: [0, 7, 7, 7, 0],
    },
    {
      name: 'closeImage fills a thin stroke',
      filter: image => closeImage(image, 1),
      rows: [[9, 9, 0, 9, 9]],
      expected: [9, 9, 9, 9, 9],
    },
  ])('$name', ({filter, rows, expected}) => {
    expect([...filter(createTestImage(rows)).pixels]).toEqual(expected);
  });
});

describe('findConnectedComponents', () => {
  test('joins diagonal neighbors', () => {
    const mask = createTestImage([
      [1, 0, 1],
      [0, 1, 0],
    ]);

    expect(findConnectedComponents(mask)).toMatchObject([
      {area: 3, left: 0, right: 3, top: 0, bottom: 2},
    ]);
  });

  test('keeps different values apart', () => {
    expect(
      findConnectedComponents(
        createTestImage([
          [1, 2],
          [1, 2],
        ]),
      ),
    ).toHaveLength(2);
  });
});

describe('detectLines', () => {
  test('finds each line of dark text', async () => {
    expect(detectLines(await prepareCard())).toHaveLength(CARD_TEXTS.length);
  });

  test('marks light text on a dark card', async () => {
    const lines = detectLines(await prepareCard(image => image.negate()));

    expect(lines.map(line => line.isDark)).toEqual(CARD_TEXTS.map(() => false));
  });

  test.each([-30, 17, 80])('measures a rotation of %i°', async degrees => {
    const [line] = detectLines(
      await prepareCard(image => image.rotate(degrees, {background: 'white'})),
    );

    expect(((line.angle + line.slope) * 180) / Math.PI).toBeCloseTo(degrees, 0);
  });

  test('ignores the printed page under the card', async () => {
    const image = await prepareImage(await readFixture('printed-page.jpg'));

    expect(detectLines(image)).toHaveLength(6);
  });

  test('finds a line that an underline joins into one shape', async () => {
    const underline = '<rect x="60" y="117" width="600" height="2"/>';

    expect(detectLines(await prepareCard(addShapes(underline), {texts: [EMAIL]}))).toHaveLength(1);
  });

  test('finds the whole of a line that a thin curve crosses', async () => {
    const curve = '<path d="M0 80Q300 130 1050 90" fill="none" stroke="black" stroke-width="1.5"/>';
    const [expected] = detectLines(await prepareCard(undefined, {texts: [EMAIL]}));

    const [line] = detectLines(await prepareCard(addShapes(curve), {texts: [EMAIL]}));

    expect(line.right - line.left).toBeGreaterThan(0.9 * (expected.right - expected.left));
  });

  test('finds nothing on a blank card', async () => {
    expect(detectLines(await prepareCard(undefined, {texts: []}))).toEqual([]);
  });
});

describe('checkPolarity', () => {
  const LINE = {angle: 0, slope: 0, left: 0, right: 20, top: 20, bottom: 40, contrast: 150};
  const createStripes = (above, interior, below) =>
    createTestImage(
      [above, interior, below].flatMap(level => Array(20).fill(Array(20).fill(level))),
    );

  test.each([
    {name: 'keeps dark text on light paper', levels: [250, 150, 250], isDark: true},
    {
      name: 'corrects the gaps of white text that passed for dark letters',
      levels: [60, 200, 60],
      isDark: false,
    },
  ])('$name', ({levels, isDark}) => {
    expect(checkPolarity(createStripes(...levels), {...LINE, isDark: true}).isDark).toBe(isDark);
  });

  test('rejects the edge between a table and a card', () => {
    expect(checkPolarity(createStripes(60, 150, 250), {...LINE, isDark: true})).toBeNull();
  });
});

describe('measureWords', () => {
  test('fits a box that reaches into the next word to its own ink', () => {
    const row = [255, 0, 0, ...Array(10).fill(255), 0, 255];
    const words = [
      {left: 0, right: 15},
      {left: 14, right: 15},
    ];

    const [first] = measureWords(createTestImage([row, row, row]), words);

    expect(first).toMatchObject({left: 1, right: 3, height: 3});
  });
});

describe('perspective', () => {
  const skewImage = image => image.affine([1, 0.4, 0, 1], {background: 'white'});

  test('is left alone on a flat card', async () => {
    const image = await prepareCard();

    expect(estimatePerspective(image, detectLines(image))).toBeNull();
  });

  test('is measured on a skewed card', async () => {
    const image = await prepareCard(skewImage);

    expect(estimatePerspective(image, detectLines(image)).shear).toBeCloseTo(0.4, 1);
  });

  test('is gone after analyzeLayout', async () => {
    const {image, lines} = analyzeLayout(await prepareCard(skewImage));

    expect(estimatePerspective(image, lines)).toBeNull();
  });
});

describe('cropLine', () => {
  async function cropFirstLine(transform, options) {
    const image = await prepareCard(transform, {texts: ['NORDLICHT SYSTEME'], ...options});
    return cropLine(image, detectLines(image)[0], RENDERINGS.standard).crop;
  }

  test('turns light text into black on white', async () => {
    const {pixels} = await cropFirstLine(image => image.negate());

    expect([pixels[0], Math.min(...pixels)]).toEqual([255, 0]);
  });

  test('removes an underline that touches the descenders', async () => {
    const plain = await cropFirstLine(undefined, {texts: [EMAIL]});

    const underlined = await cropFirstLine(
      addShapes('<rect x="40" y="117" width="600" height="2"/>'),
      {texts: [EMAIL]},
    );

    expect(underlined.width).toBeLessThan(1.02 * plain.width);
  });

  test('closes the gaps of letter-spaced text', async () => {
    const normal = await cropFirstLine();
    const spaced = await cropFirstLine(undefined, {letterSpacing: 14});

    expect(spaced.width).toBeLessThan(1.1 * normal.width);
  });
});
