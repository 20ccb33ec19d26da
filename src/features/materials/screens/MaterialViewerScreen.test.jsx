import {fireEvent, screen} from '@testing-library/react-native';
import {buildMaterial, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import MaterialViewerScreen from './MaterialViewerScreen';

function renderViewer(material, options) {
  return renderScreen(MaterialViewerScreen, {
    params: {materialId: material.id},
    snapshot: buildSnapshot({materials: [material]}),
    ...options,
  });
}

test('says that a document has not been downloaded when offline', async () => {
  await renderViewer(buildMaterial({kind: 'document'}), {isOnline: false});

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

test('says that a link needs a connection when offline', async () => {
  await renderViewer(buildMaterial(), {isOnline: false});

  expect(screen.getByText(/Links need a connection/)).toBeOnTheScreen();
});

test('loads a link again after a failure', async () => {
  await renderViewer(buildMaterial());
  fireEvent(screen.getByTestId('web-viewer'), 'error', new Error('Timeout'));

  await pressControl('Try again');

  expect(screen.getByTestId('web-viewer')).toHaveProp('url', 'https://acme.example/demo');
});

test('says that a material has been removed', async () => {
  await renderViewer(buildMaterial(), {snapshot: buildSnapshot()});

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
