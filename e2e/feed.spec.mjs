import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {openAdminScreen} from './support/adminScreens.mjs';
import {expect, test} from './support/fixtures.mjs';

/** Runs the script of docs/feed.md in the test's output directory, and returns the last names. */
async function runPollingScript({apiUrl}, secret) {
  const {outputDir: directory} = test.info();
  const manual = await readFile(new URL('../docs/feed.md', import.meta.url), 'utf8');
  await mkdir(directory, {recursive: true});
  await writeFile(`${directory}/poll.mjs`, manual.match(/```js\n([^]+?)```/)[1]);
  const env = {FEED_URL: `${apiUrl}/feed`, FEED_TOKEN: secret};
  await promisify(execFile)(process.execPath, ['poll.mjs'], {cwd: directory, env});
  const {leads} = JSON.parse(await readFile(`${directory}/feed.json`, 'utf8'));
  return Object.values(leads).map(lead => lead.lastName);
}

const createLead = ({admin, event}, lastName) =>
  admin.api.createLead({eventId: event.id, lastName});

test('a token from the app reads the feed until it is revoked', async ({
  stack,
  team,
  openDevice,
}) => {
  await createLead(team, 'Probe');
  const device = await openDevice(team.admin);
  const {page} = device;
  const pressButton = name => page.getByRole('button', {name, exact: true}).click();
  await openAdminScreen(device, 'integrations:title');
  await pressButton('New token');
  await page.getByLabel('Name', {exact: true}).fill('CRM');
  await pressButton('Create');
  const secret = await page.getByText(/^fjt_/).textContent();

  expect(await runPollingScript(stack, secret)).toEqual(['Probe']);

  await pressButton('Done');
  await pressButton('Revoke CRM');
  await pressButton('Revoke');
  await page.getByText('No tokens yet').waitFor();
  await expect(runPollingScript(stack, secret)).rejects.toThrow('API_TOKEN_INVALID');
});

test("the feed's polling script follows changes and erasures", async ({stack, team}) => {
  const {api} = team.admin;
  const {secret} = await api.post('/api-tokens', {name: 'CRM'});
  const [editedLead, erasedLead] = [
    await createLead(team, 'Prbe'),
    await createLead(team, 'Muster'),
  ];
  await runPollingScript(stack, secret);

  await api.applyOperation(editedLead, 'lead.update', {fields: {lastName: 'Probe'}});
  await api.post(`/leads/${erasedLead.id}/erasure`);

  expect(await runPollingScript(stack, secret)).toEqual(['Probe']);
});

test("the feed's polling script starts again after an expired cursor", async ({stack, team}) => {
  const {secret} = await team.admin.api.post('/api-tokens', {name: 'CRM'});
  await createLead(team, 'Probe');
  await runPollingScript(stack, secret);
  const expiredState = {cursor: `${randomUUID()}.9`, leads: {}};
  await writeFile(test.info().outputPath('feed.json'), JSON.stringify(expiredState));

  expect(await runPollingScript(stack, secret)).toEqual(['Probe']);
});
