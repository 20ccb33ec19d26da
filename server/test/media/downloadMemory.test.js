import {Writable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {beforeEach, expect, test} from 'vitest';
import {readMediaForResponse} from '../../src/services/media/mediaDownloads.js';
import {createTeam} from '../support/factories.js';
import {PDF, uploadMedia} from '../support/media.js';

let readContent;

beforeEach(async () => {
  const {team, admin} = await createTeam();
  const {body} = await uploadMedia(admin, {kind: 'document', content: PDF});
  readContent = async response => (await readMediaForResponse(response, team.id, body.id)).content;
});

test('shares one buffer between the open responses of a file', async () => {
  const content = await readContent(new Writable());

  expect(await readContent(new Writable())).toBe(content);
});

test('releases the buffer when its last response has ended', async () => {
  const response = new Writable();
  const content = await readContent(response);
  await finished(response.end());

  expect(await readContent(new Writable())).not.toBe(content);
});

test('keeps no buffer for a response that closed before the read', async () => {
  const content = await readContent(new Writable().destroy());

  expect(await readContent(new Writable())).not.toBe(content);
});
