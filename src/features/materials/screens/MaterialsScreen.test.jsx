import {LIMITS} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {buildMaterial, buildSnapshot} from '../../../app/testing/factories';
import {buildErrorResponse} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import MaterialsScreen from './MaterialsScreen';

const pdf = buildMaterial({kind: 'document'});

function renderMaterials(materials = [], role = 'admin') {
  return renderScreen(MaterialsScreen, {snapshot: buildSnapshot({materials, role})});
}

describe('an upload', () => {
  async function renderWithFile(file, ...otherFiles) {
    const result = await renderMaterials();
    const {pickers, controls} = result.platform;
    const buildFile = attributes => ({
      uri: controls.createTemporaryFile(),
      name: 'Übersicht 2027.pdf',
      sizeBytes: 1000,
      ...attributes,
    });
    pickers.pickPdfs.mockResolvedValue([file, ...otherFiles].map(buildFile));
    return result;
  }

  function acceptUploads(http) {
    http.respondTo('POST', '/media', {data: {id: pdf.mediaId, url: 'https://api.example/file'}});
    http.respondTo('PUT', '/materials', ({body}) => ({
      data: buildSnapshot({materials: [buildMaterial(body)]}),
    }));
  }

  test('adds the document under a title from its file name', async () => {
    const {http} = await renderWithFile({sizeBytes: LIMITS.documentBytes});
    acceptUploads(http);

    await pressControl('Upload PDFs');

    expect(await screen.findByRole('button', {name: /^Übersicht 2027(?!\.pdf)/})).toBeOnTheScreen();
  });

  test('of several files goes on past one that is refused', async () => {
    const {http} = await renderWithFile({sizeBytes: LIMITS.documentBytes + 1}, {name: 'Flyer.pdf'});
    acceptUploads(http);

    await pressControl('Upload PDFs');

    expect(await screen.findByRole('button', {name: /^Flyer/})).toBeOnTheScreen();
    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    const {http} = await renderWithFile();
    http.respondTo('POST', '/media', () => new Promise(() => {}));

    await pressControl('Upload PDFs');

    expect(screen.getByRole('progressbar', {name: /Übersicht/})).toBeOnTheScreen();
  });

  test('above the size limit is refused without a request', async () => {
    const {http} = await renderWithFile({sizeBytes: LIMITS.documentBytes + 1});

    await pressControl('Upload PDFs');

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(http.requests).toEqual([]);
  });

  test('of another file type names the cause', async () => {
    const {http} = await renderWithFile();
    http.respondTo('POST', '/media', buildErrorResponse(415, 'UNSUPPORTED_FILE_TYPE', 'file'));

    await pressControl('Upload PDFs');

    expect(await screen.findByText('This file isn’t a PDF.')).toBeOnTheScreen();
  });

  test('can be repeated after a network failure', async () => {
    const {http} = await renderWithFile();
    await pressControl('Upload PDFs');
    acceptUploads(http);

    await pressControl('Try again');

    expect(await screen.findByRole('button', {name: /^Übersicht/})).toBeOnTheScreen();
  });
});

test('adds a link with the missing scheme', async () => {
  const {http} = await renderMaterials();
  http.respondTo('PUT', '/materials', {data: buildSnapshot()});
  await pressControl('Add a link');
  await fillFields({Title: 'Demo', 'Web address': ' acme.example/demo'});

  await pressControl('Save');

  expect(http.requests.at(-1).body).toEqual({
    kind: 'link',
    title: 'Demo',
    url: 'https://acme.example/demo',
  });
});

test('renames a document and keeps its file', async () => {
  const {http} = await renderMaterials([pdf]);
  http.respondTo('PUT', `/materials/${pdf.id}`, {data: buildSnapshot()});
  await pressControl('Actions for Price list');
  await pressControl('Rename');
  await fillFields({Title: 'Prices 2027'});

  await pressControl('Save');

  expect(http.requests.at(-1).body).toMatchObject({title: 'Prices 2027', mediaId: pdf.mediaId});
});

test('removes a material after a confirmation', async () => {
  const {http} = await renderMaterials([pdf]);
  http.respondTo('DELETE', `/materials/${pdf.id}`, {data: buildSnapshot()});
  await pressControl('Actions for Price list');
  await pressControl('Remove');

  await pressControl('Remove');

  expect(screen.getByText('No materials yet')).toBeOnTheScreen();
});

test('offers a member no changes', async () => {
  await renderMaterials([pdf], 'member');

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', {name: 'My card'}),
    screen.getByRole('button', {name: /^Price/}),
  ]);
});

test('opens an https link in the app', async () => {
  const {getCurrentRoute} = await renderMaterials([buildMaterial()]);

  await pressControl(/^Book a demo/);

  expect(getCurrentRoute().name).toBe(ROUTES.MATERIAL_VIEWER);
});

test('opens an http link in the system browser', async () => {
  const {platform} = await renderMaterials([buildMaterial({url: 'http://acme.example'})]);

  await pressControl(/^Book a demo/);

  expect(platform.share.openUrl).toHaveBeenCalledWith('http://acme.example');
});

describe('the search', () => {
  const titles = ['Übersicht', ...Array.from({length: 7}, (_, index) => `Flyer ${index}`)];
  const materials = titles.map(title => buildMaterial({kind: 'document', title}));

  test('is absent while the materials fit on the screen', async () => {
    await renderMaterials(materials.slice(1));

    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  test('leaves the materials whose title matches', async () => {
    await renderMaterials(materials, 'member');

    await fillFields({Search: 'uebers'});

    expect(screen.getAllByText(/^(Übersicht|Flyer)/)).toHaveLength(1);
  });
});
