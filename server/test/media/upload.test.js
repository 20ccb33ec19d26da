import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {LIMITS} from '@fairjot/domain';
import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {getMediaDirectory, getTeamDirectory} from '../../src/services/media/mediaFiles.js';
import {readMedia} from '../../src/services/media/mediaReader.js';
import {requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {createOperation, pushOperations, reloadLead, saveLead} from '../support/leads.js';
import {
  addAttachment,
  countMedia,
  createImage,
  JPEG,
  listMediaFiles,
  PDF,
  uploadMedia,
} from '../support/media.js';

const createMp4Header = brand =>
  Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0${brand}isom\0\0\0\x08mdat`, 'latin1');

let team, admin, event, lead, photo;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  lead = await saveLead(admin, event);
  photo = await addAttachment(admin, lead);
});

async function readStoredImage(mediaId, variant) {
  return sharp((await readMedia(team.id, mediaId, variant)).content);
}

describe("a lead's file", () => {
  test('is marked as uploaded on the lead', async () => {
    await uploadMedia(admin, photo).expect(200);

    expect((await reloadLead(admin, lead)).uploadedMediaIds).toEqual([photo.id]);
  });

  test('is stored once when the upload is repeated concurrently', async () => {
    await Promise.all([1, 2, 3].map(() => uploadMedia(admin, photo).expect(200)));

    expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
    expect((await reloadLead(admin, lead)).version).toBe(3);
  });

  test('is not replaced by a second upload with other content', async () => {
    await uploadMedia(admin, photo).expect(200);
    const content = await createImage({width: 10}).jpeg().toBuffer();

    await uploadMedia(admin, {...photo, content}).expect(200);

    expect((await (await readStoredImage(photo.id)).metadata()).width).toBe(800);
  });

  test('is acknowledged and dropped when the lead no longer references it', async () => {
    const deletion = createOperation('attachment.delete', lead.id, {attachmentId: photo.id});
    await pushOperations(admin, [deletion]);

    const response = await uploadMedia(admin, photo);

    expect(response.body).toEqual({id: photo.id, url: null});
    expect(await countMedia(team)).toEqual({rowCount: 0, fileCount: 0});
  });

  test('is acknowledged and dropped when the lead is erased', async () => {
    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

    await uploadMedia(admin, photo).expect(200);

    expect(await countMedia(team)).toEqual({rowCount: 0, fileCount: 0});
  });

  test("is refused for another team's lead, and leaves no file", async () => {
    const otherTeam = await createTeam();

    await uploadMedia(otherTeam.admin, photo).expect(404);

    expect(await countMedia(otherTeam.team)).toEqual({rowCount: 0, fileCount: 0});
  });

  test("cannot take the id of the team's logo", async () => {
    await uploadMedia(admin, {id: photo.id, kind: 'logo'}).expect(200);

    const response = await uploadMedia(admin, photo);

    expect(response.body.error).toMatchObject({code: 'VALIDATION_FAILED', field: 'id'});
  });

  test('is refused when it is audio and the record is a photo', async () => {
    const content = createMp4Header('M4A ');

    const response = await uploadMedia(admin, {...photo, kind: 'voice', content});

    expect(response.body.error.field).toBe('kind');
  });

  test.each(['M4A ', 'mp42', 'isom'])(
    'can be a voice memo with the MP4 brand "%s"',
    async brand => {
      const memo = await addAttachment(admin, lead, 'voice', {durationSec: 3, levels: []});
      const content = createMp4Header(brand);

      await uploadMedia(admin, {...memo, content}).expect(200);

      expect(await readMedia(team.id, memo.id)).toEqual({content, mimeType: 'audio/mp4'});
    },
  );
});

describe('an image', () => {
  test('loses its location and other metadata', async () => {
    const exif = {IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '52/1 19/1 0/1'}};
    const content = await createImage().withExif(exif).jpeg().toBuffer();

    await uploadMedia(admin, {...photo, content}).expect(200);

    expect((await (await readStoredImage(photo.id)).metadata()).exif).toBeUndefined();
  });

  test('with EXIF orientation 6 is stored upright', async () => {
    const content = await createImage().withMetadata({orientation: 6}).jpeg().toBuffer();

    await uploadMedia(admin, {...photo, content}).expect(200);

    const metadata = await (await readStoredImage(photo.id)).metadata();
    expect(metadata).toMatchObject({width: 600, height: 800});
  });

  test('gets a thumbnail', async () => {
    await uploadMedia(admin, photo).expect(200);

    const metadata = await (await readStoredImage(photo.id, 'thumbnail')).metadata();
    expect(metadata).toMatchObject({width: 400, height: 300});
  });

  test('of a sketch is stored as a PNG on opaque white', async () => {
    const sketch = await addAttachment(admin, lead, 'sketch');
    const content = await createImage({background: 'transparent'}).png().toBuffer();

    await uploadMedia(admin, {...sketch, content}).expect(200);

    const image = await readStoredImage(sketch.id);
    expect(await image.metadata()).toMatchObject({format: 'png', hasAlpha: false});
    expect([...(await image.raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  test('that grows as a PNG is scaled down to the size limit', async () => {
    const sketch = await addAttachment(admin, lead, 'sketch');
    const noise = {type: 'gaussian', mean: 128, sigma: 60};
    const content = await sharp({create: {width: 2200, height: 2200, channels: 3, noise}})
      .jpeg({quality: 60})
      .toBuffer();

    await uploadMedia(admin, {...sketch, content}).expect(200);

    const {content: storedContent} = await readMedia(team.id, sketch.id);
    expect(storedContent.length).toBeLessThanOrEqual(LIMITS.imageBytes);
  });

  test('of a logo is stored as a PNG with its transparency', async () => {
    const content = await createImage({background: 'transparent'}).webp().toBuffer();

    const {body} = await uploadMedia(admin, {kind: 'logo', content}).expect(200);

    const metadata = await (await readStoredImage(body.id)).metadata();
    expect(metadata).toMatchObject({format: 'png', hasAlpha: true});
  });
});

describe('a refusal', () => {
  const createWideImage = () => createImage({width: 20_000, height: 9}).png().toBuffer();
  const createHugeImage = () =>
    createImage({width: 8000, height: 7000}).png({compressionLevel: 1}).toBuffer();

  test.each([
    ['HEIC named .jpg', () => createMp4Header('heic'), 'UNSUPPORTED_FILE_TYPE', 'image/heic'],
    [
      'an SVG',
      () => Buffer.from('<svg width="9" height="9"/>'),
      'UNSUPPORTED_FILE_TYPE',
      'unknown',
    ],
    ['an empty file', () => Buffer.alloc(0), 'UNSUPPORTED_FILE_TYPE', 'unknown'],
    ['a PDF as a photo', () => PDF, 'UNSUPPORTED_FILE_TYPE', 'application/pdf'],
    ['a truncated JPEG', () => JPEG.subarray(0, JPEG.length / 2), 'FILE_CORRUPT', 'incomplete'],
    ['a truncated JPEG header', () => JPEG.subarray(0, 30), 'FILE_CORRUPT', 'incomplete'],
    ['56 megapixels', createHugeImage, 'IMAGE_TOO_LARGE', '8000×7000'],
    ['a very wide image', createWideImage, 'IMAGE_TOO_LARGE', '20000×9'],
    ['too many bytes', () => Buffer.alloc(LIMITS.imageBytes + 1), 'FILE_TOO_LARGE', 'bytes'],
  ])('of %s names the cause', async (_name, createContent, code, cause) => {
    const response = await uploadMedia(admin, {...photo, content: await createContent()});

    expect(response.body.error).toMatchObject({
      code,
      field: 'file',
      message: expect.stringContaining(cause),
    });
  });

  test.each([
    ['id', {id: '../escape'}],
    ['kind', {kind: 'constructor'}],
    ['leadId', {leadId: undefined}],
  ])('names the invalid field %s', async (field, fields) => {
    const response = await uploadMedia(admin, {...photo, ...fields});

    expect(response.body.error).toMatchObject({code: 'VALIDATION_FAILED', field});
  });

  test('names the missing file', async () => {
    const response = await requestAs(admin).post('/media').field(photo);

    expect(response.body.error).toMatchObject({code: 'VALIDATION_FAILED', field: 'file'});
  });

  test.each(['document', 'logo', 'startImage'])("meets a member's upload of a %s", async kind => {
    const response = await uploadMedia(await createMember(team), {kind});

    expect(response.status).toBe(403);
  });
});

describe('a document', () => {
  const createPdf = byteCount => Buffer.concat([PDF], byteCount);

  test('is accepted at exactly the size limit', async () => {
    const content = createPdf(LIMITS.documentBytes);

    const response = await uploadMedia(admin, {kind: 'document', content});

    expect(response.status).toBe(200);
  });

  test('is refused one byte past the size limit', async () => {
    const content = createPdf(LIMITS.documentBytes + 1);

    const response = await uploadMedia(admin, {kind: 'document', content});

    expect(response.body.error.code).toBe('FILE_TOO_LARGE');
  });

  test('is refused when it is truncated', async () => {
    const response = await uploadMedia(admin, {kind: 'document', content: createPdf(20)});

    expect(response.body.error.code).toBe('FILE_CORRUPT');
  });

  test('is encrypted on disk', async () => {
    await uploadMedia(admin, {id: randomUUID(), kind: 'document', content: PDF}).expect(200);

    const [fileName] = await listMediaFiles(team);
    const storedBytes = await readFile(path.join(getMediaDirectory(team.id), fileName));
    expect(storedBytes.includes('%PDF')).toBe(false);
  });
});

describe('a failed disk write', () => {
  // A regular file in the directory's place fails every write, also for the root user.
  beforeEach(async () => {
    await mkdir(getTeamDirectory(team.id), {recursive: true});
    await writeFile(getMediaDirectory(team.id), '');
  });

  test('answers 500 and leaves the file unconfirmed', async () => {
    await uploadMedia(admin, photo).expect(500);

    expect((await reloadLead(admin, lead)).uploadedMediaIds).toEqual([]);
  });

  test('does not keep a retry from succeeding', async () => {
    await uploadMedia(admin, photo).expect(500);
    await rm(getMediaDirectory(team.id));

    await uploadMedia(admin, photo).expect(200);

    expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
  });
});
