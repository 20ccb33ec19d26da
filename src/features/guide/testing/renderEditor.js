import {buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';

/** Renders an admin screen whose requests succeed while `isOnline` is true. */
export async function renderEditor(Screen, {params, isOnline = true, ...snapshotParts} = {}) {
  const snapshot = buildSnapshot(snapshotParts);
  const context = await renderScreen(Screen, {params, snapshot, isOnline});
  if (isOnline) {
    context.http.respondTo('PUT', '/', {data: snapshot});
    context.http.respondTo('PATCH', '/', {data: snapshot});
  }
  return {...context, getLastBody: () => context.http.requests.at(-1)?.body};
}
