import {rename, rm, truncate} from 'node:fs/promises';
import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {Media} from '../../src/models/index.js';
import {getExportDirectory} from '../../src/services/exports/exportFiles.js';
import {readMedia} from '../../src/services/media/mediaReader.js';
import {createMediaUrl} from '../../src/services/media/mediaUrls.js';
import {readPdfText} from '../exports/parsers.js';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createMember, createTeam} from '../support/factories.js';
import {createDocument, findLink, sendMail, setLogo} from '../support/mail.js';
import {
  countMedia,
  createImage,
  deleteMediaFile,
  getMediaFilePath,
  scanCard,
  uploadMedia,
} from '../support/media.js';

let team, admin, event, card;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  const lead = await scanCard(admin, event, {fields: {lastName: 'Probe'}});
  card = {id: lead.cardImageId, kind: 'card', leadId: lead.id};
});

async function deleteFileOfKind(kind) {
  const {id} = await Media.findOne({where: {teamId: team.id, kind}});
  await deleteMediaFile(team.id, id);
}

async function fetchMissingMedia(member, query) {
  return (await requestAs(member).get('/media/missing').query(query).expect(200)).body.items;
}

describe('a missing file degrades only itself:', () => {
  test('its download answers 404', async () => {
    await deleteFileOfKind('card');

    expect((await requestPublicUrl(createMediaUrl(team.id, card.id))).status).toBe(404);
  });

  test("the event's PDF shows a placeholder", async () => {
    await deleteFileOfKind('card');

    const exportState = await completeExport(admin, requestExport(admin, event, {format: 'pdf'}));

    const {body} = await downloadExport(exportState);
    expect(readPdfText(body)).toContain('Image not on the server');
  });

  test('a mail goes out without the logo', async () => {
    await setLogo(admin);
    await deleteFileOfKind('logo');

    expect((await sendMail(admin, event)).attachments).toEqual([]);
  });

  test('the unsubscribe page opens without the logo', async () => {
    await setLogo(admin);
    const link = findLink(await sendMail(admin, event), 'opt-out');
    await deleteFileOfKind('logo');

    expect((await requestPublicUrl(link)).status).toBe(200);
  });

  test('a document link says that the document is not available', async () => {
    const message = await sendMail(admin, event, {materialIds: [await createDocument(admin)]});
    await deleteFileOfKind('document');

    const response = await requestPublicUrl(`${findLink(message, 'documents')}/file`).expect(404);

    expect(response.text).toContain('not available right now');
  });

  test("an export's download answers 404", async () => {
    const exportState = await completeExport(admin, requestExport(admin, event));
    await rm(getExportDirectory(team.id), {recursive: true});

    expect((await downloadExport(exportState)).status).toBe(404);
  });
});

describe('the list of missing files', () => {
  test('gains a damaged file when it is read', async () => {
    await truncate(await getMediaFilePath(team.id, card.id), 100);

    await readMedia(team.id, card.id);

    expect(await fetchMissingMedia(admin)).toEqual([card]);
  });

  test.each(['original', 'thumbnail'])('gains an absent %s in the hourly check', async variant => {
    await deleteMediaFile(team.id, card.id, variant);

    await taskList.detectMissingFiles();

    expect(await fetchMissingMedia(admin)).toEqual([card]);
  });

  test('is announced in the team snapshot', async () => {
    await deleteFileOfKind('card');

    await taskList.detectMissingFiles();

    const {body} = await requestAs(admin).get('/team');
    expect(body.team.mediaMissingAt).toEqual(expect.any(String));
  });

  test('continues after an id', async () => {
    await deleteFileOfKind('card');
    await taskList.detectMissingFiles();

    expect(await fetchMissingMedia(admin, {after: card.id})).toEqual([]);
  });

  test('omits the logo for a member, who may not upload it', async () => {
    await setLogo(admin);
    await deleteFileOfKind('logo');
    await taskList.detectMissingFiles();

    expect(await fetchMissingMedia(await createMember(team))).toEqual([]);
  });
});

describe('a further upload', () => {
  test('replaces the missing file', async () => {
    await deleteFileOfKind('card');

    await uploadMedia(admin, card).expect(200);

    expect(await readMedia(team.id, card.id)).not.toBeNull();
  });

  test('takes the file off the list', async () => {
    await deleteFileOfKind('card');
    await taskList.detectMissingFiles();

    await uploadMedia(admin, card).expect(200);

    expect(await fetchMissingMedia(admin)).toEqual([]);
  });

  test('from several devices leaves one copy', async () => {
    await deleteFileOfKind('card');

    await Promise.all([1, 2, 3].map(() => uploadMedia(admin, card).expect(200)));

    expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
  });

  test('keeps a file that the operator has put back', async () => {
    const {content: storedContent} = await readMedia(team.id, card.id);
    const filePath = await getMediaFilePath(team.id, card.id);
    await rename(filePath, `${filePath}.moved`);
    await taskList.detectMissingFiles();
    await rename(`${filePath}.moved`, filePath);

    const content = await createImage({width: 10}).jpeg().toBuffer();
    await uploadMedia(admin, {...card, content}).expect(200);

    expect((await readMedia(team.id, card.id)).content).toEqual(storedContent);
  });
});
