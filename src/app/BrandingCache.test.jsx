import {waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {createFakePlatform} from '../../dev/testing/createFakePlatform';
import BrandingCache from './BrandingCache';
import {buildSnapshot} from './testing/factories';
import {renderScreen} from './testing/renderScreen';

const PREVIOUS_LOGO_PATH = 'branding/previous.png';

/** Renders the cache for a team whose logo cannot be downloaded. */
async function renderAfterAnotherTeam() {
  const platform = createFakePlatform();
  const storage = platform.openStorage('device-v1');
  const branding = {teamName: 'Nordlicht', logoPath: PREVIOUS_LOGO_PATH};
  await storage.setMany({branding: JSON.stringify(branding)});
  await platform.files.importFile(platform.controls.createTemporaryFile(), PREVIOUS_LOGO_PATH);
  const snapshot = buildSnapshot({team: {name: 'Acme', logoId: createUuid()}});
  await renderScreen(() => <BrandingCache hasTeam />, {platform, snapshot});
  const readBranding = async () => JSON.parse((await storage.getMany(['branding'])).branding);
  return {files: platform.files, readBranding};
}

test("does not show the previous team's logo under the new team's name", async () => {
  const {readBranding} = await renderAfterAnotherTeam();

  await waitFor(async () =>
    expect(await readBranding()).toMatchObject({teamName: 'Acme', logoPath: null}),
  );
});

test("deletes the previous team's images", async () => {
  const {files} = await renderAfterAnotherTeam();

  await waitFor(async () => expect(await files.listFileNames('branding')).toEqual([]));
});
