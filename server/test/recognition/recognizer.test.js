import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {createCardRecognizer} from '../../src/recognition/index.js';
import {drawBadge, drawCard, readFixture} from './support/images.js';

const CARD_FIELDS = {
  firstName: 'Alex',
  lastName: 'Probe',
  title: 'Head of Purchasing',
  company: 'Nordlicht Systeme GmbH',
  email: 'alex.probe@nordlicht.example',
  phone: '+49 351 555012',
  mobile: '',
  website: '',
  street: 'Hafenweg 12',
  city: 'Dresden',
  postcode: '01067',
  country: '',
  language: 'de',
};

const recognizer = await createCardRecognizer({workerCount: 1});
afterAll(recognizer.close);

const recognizeFields = async imageBuffer => (await recognizer.recognizeCard(imageBuffer)).fields;

describe('printed text', () => {
  test.each([
    {name: 'upright', transform: image => image},
    {name: 'upside down', transform: image => image.rotate(180)},
    {name: 'turned by 250°', transform: image => image.rotate(250, {background: 'gray'})},
    {
      name: 'with EXIF orientation 6',
      transform: image => image.rotate(270).withMetadata({orientation: 6}),
    },
    {name: 'light on dark', transform: image => image.negate()},
    {name: '400 pixels wide', transform: image => image.resize(400)},
  ])('reads a card that is $name', async ({transform}) => {
    const jpeg = await transform(sharp(await drawCard()))
      .jpeg()
      .toBuffer();

    expect(await recognizeFields(jpeg)).toEqual(CARD_FIELDS);
  });

  test.each([
    [
      'shadow.jpg',
      {lastName: 'Pietzschke', company: 'Autozentrum Elbwiesen GmbH', postcode: '01139'},
    ],
    ['light-on-dark.jpg', {lastName: 'Minagawa', phone: '+81-3-4572-8316', city: 'Tokyo'}],
    ['two-columns.jpg', {title: 'Direttore Tecnico', mobile: '+39 335 718 2094', country: 'Italy'}],
    ['printed-page.jpg', {firstName: 'Szymon', lastName: 'Bąkiewicz'}],
  ])('reads the photo %s', async (name, expected) => {
    expect(await recognizeFields(await readFixture(name))).toMatchObject(expected);
  });

  test.each([
    {name: 'a blank card', width: 1050, height: 600},
    {name: 'a single pixel', width: 1, height: 1},
    {name: 'a thin strip', width: 4000, height: 2},
    {name: 'noise', width: 800, height: 600, noise: {type: 'gaussian', mean: 128, sigma: 60}},
  ])('leaves all fields empty for $name', async ({width, height, noise}) => {
    const png = await sharp({create: {width, height, channels: 3, background: 'white', noise}})
      .png()
      .toBuffer();

    expect(Object.values(await recognizeFields(png)).join('')).toBe('');
  });

  test('keeps running after a corrupt file', async () => {
    const truncated = (await readFixture('shadow.jpg')).subarray(0, 5000);
    await expect(recognizer.recognizeCard(truncated)).rejects.toMatchObject({code: 'FILE_CORRUPT'});

    expect(await recognizeFields(await drawCard())).toEqual(CARD_FIELDS);
  });
});

describe('QR codes', () => {
  test("lets the code's values win and the print fill the gaps", async () => {
    const card = await drawCard({codeText: 'MECARD:N:Prüfer,Alex;;'});

    expect(await recognizeFields(card)).toMatchObject({lastName: 'Prüfer', city: 'Dresden'});
  });

  test('reads a vCard on a dark phone screen', async () => {
    const screen = await drawCard({
      texts: [],
      codeText: 'BEGIN:VCARD\r\nVERSION:4.0\r\nN:Probe;Alex\r\nEND:VCARD',
    });

    const fields = await recognizeFields(await sharp(screen).negate().toBuffer());

    expect(Object.values(fields).filter(Boolean)).toEqual(['Alex', 'Probe']);
  });

  test.each(['https://badge.example/4711', '00412345'])(
    'keeps a code that holds only %s',
    async codeText => {
      expect(await recognizeFields(await drawCard({codeText}))).toEqual({
        ...CARD_FIELDS,
        badgeCode: codeText,
      });
    },
  );
});

describe('badges', () => {
  const badgeCode = '4711081542';
  const getValues = fields => Object.values(fields).filter(Boolean);

  test.each(['QRCode', 'DataMatrix', 'Aztec', 'PDF417', 'Code128', 'Code39'])(
    'reads only the id from a badge with %s and its caption',
    async format => {
      const badge = await drawBadge({format, codeText: badgeCode, caption: badgeCode});

      const fields = await recognizeFields(badge);

      expect(Object.entries(fields).filter(([, value]) => value)).toEqual([
        ['badgeCode', badgeCode],
      ]);
    },
  );

  test.each([
    ['PDF417', 12],
    ['Code128', -30],
    ['Code39', 21],
  ])('reads the name and the %s of a badge that is tilted by %i°', async (format, degrees) => {
    const lines = [
      ['Oluwafemi', 96],
      ['Adegboyega', 60],
      ['Veltron', 44],
    ];
    const badge = sharp(await drawBadge({format, codeText: badgeCode, lines}));

    const fields = await recognizeFields(
      await badge.rotate(degrees, {background: 'gray'}).toBuffer(),
    );

    expect(getValues(fields)).toEqual(['Oluwafemi', 'Adegboyega', 'Veltron', badgeCode]);
  });
});

describe('recognize-cards, given a missing file and a card', () => {
  const getPath = path => fileURLToPath(new URL(path, import.meta.url));
  const files = ['missing.jpg', getPath('../fixtures/cards/shadow.jpg')];
  let exitCode, rows;

  beforeAll(async () => {
    const args = [getPath('../../src/cli/recognizeCards.js'), ...files];
    const {code, stdout} = await promisify(execFile)(process.execPath, args).catch(error => error);
    exitCode = code;
    rows = stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
  });

  test('prints the error of the missing file', () => {
    expect(rows[0]).toMatchObject({file: files[0], error: {code: 'ENOENT'}});
  });

  test('prints the fields of the card that follows', () => {
    expect(rows[1]).toMatchObject({
      file: files[1],
      fields: {firstName: 'Ronny'},
      durationMs: expect.any(Number),
    });
  });

  test('exits with code 1', () => {
    expect(exitCode).toBe(1);
  });
});
