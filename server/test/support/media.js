import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {Media} from '../../src/models/index.js';
import {getMediaDirectory} from '../../src/services/media/mediaFiles.js';
import {requestAs} from './api.js';
import {createOperation, pushOperations, reloadLead, saveLead} from './leads.js';

export const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<<>>\n%%EOF\n');

/** Returns a sharp instance, so that the caller chooses the format. */
export function createImage({width = 800, height = 600, background = 'teal'} = {}) {
  return sharp({create: {width, height, channels: 4, background}});
}

export const JPEG = await createImage().jpeg().toBuffer();

export function uploadMedia(member, {id = randomUUID(), kind, leadId, content = JPEG}) {
  return requestAs(member)
    .post('/media')
    .field({id, kind, ...(leadId && {leadId})})
    .attach('file', content, {filename: 'Übersicht 2027.jpg', contentType: 'image/jpeg'});
}

/** Adds an attachment record without its file, and returns the fields for `uploadMedia`. */
export async function addAttachment(member, lead, kind = 'photo', payload = {}) {
  const attachmentId = randomUUID();
  const operation = createOperation('attachment.add', lead.id, {attachmentId, kind, ...payload});
  await pushOperations(member, [operation]);
  return {id: attachmentId, kind, leadId: lead.id};
}

/** Adds and uploads a photo, and returns its media id. */
export async function addPhoto(member, lead) {
  const upload = await addAttachment(member, lead);
  await uploadMedia(member, upload).expect(200);
  return upload.id;
}

/** Creates a lead with an uploaded card and returns it. */
export async function scanCard(member, event, {fields = {}, content} = {}) {
  const lead = await saveLead(member, event, fields, {cardImageId: randomUUID()});
  const upload = {id: lead.cardImageId, kind: 'card', leadId: lead.id, content};
  await uploadMedia(member, upload).expect(200);
  return reloadLead(member, lead);
}

export async function listMediaFiles(team) {
  const directoryPath = getMediaDirectory(team.id);
  return existsSync(directoryPath) ? readdir(directoryPath) : [];
}

export async function getMediaFilePath(teamId, id, variant = 'original') {
  const {fileId} = await Media.findOne({where: {teamId, id}});
  return path.join(getMediaDirectory(teamId), `${fileId}.${variant}`);
}

/** Deletes the file and leaves its row, as a backup that lacks the file does. */
export async function deleteMediaFile(teamId, id, variant) {
  await rm(await getMediaFilePath(teamId, id, variant));
}

export async function countMedia(team) {
  return {
    rowCount: await Media.count({where: {teamId: team.id}}),
    fileCount: (await listMediaFiles(team)).length,
  };
}
