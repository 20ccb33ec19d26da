import {screen} from '@testing-library/react-native';
import {CURRENT_MEMBER} from '../../../app/testing/factories';
import {buildErrorResponse, mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import ApiTokensScreen from './ApiTokensScreen';

const SECRET = 'fjt_secret';

function buildToken(name) {
  const createdAt = '2027-03-01T12:00:00Z';
  return {id: `id-${name}`, name, memberId: CURRENT_MEMBER.id, createdAt, lastUsedAt: null};
}

async function renderTokens(names = [], {isResponseLost = false} = {}) {
  let tokens = names.map(buildToken);
  const http = mockHttp();
  http.respondTo('GET', '/api-tokens', () => ({data: {tokens}}));
  http.respondTo('POST', '/api-tokens', ({body}) => {
    tokens = [...tokens, buildToken(body.name)];
    if (isResponseLost) {
      throw new Error('Network Error');
    }
    return {status: 201, data: {token: tokens.at(-1), secret: SECRET}};
  });
  http.respondTo('DELETE', '/api-tokens', ({url}) => {
    tokens = tokens.filter(({id}) => !url.endsWith(id));
    return {status: 204};
  });
  return renderScreen(ApiTokensScreen, {http});
}

async function createToken(name) {
  await pressControl('New token');
  await typeText('Name', name);
  await pressControl('Create');
}

test('explains tokens to a team without one', async () => {
  await renderTokens();

  expect(await screen.findByRole('heading', {name: 'No tokens yet'})).toBeOnTheScreen();
});

test('shares exactly the secret of a new token', async () => {
  const {platform} = await renderTokens();
  const shareText = jest.spyOn(platform.share, 'shareText');
  await createToken('CRM');

  await pressControl('Copy or share');

  expect(shareText).toHaveBeenCalledWith(SECRET);
});

test('lists a new token without its secret', async () => {
  await renderTokens();
  await createToken('CRM');

  await pressControl('Done');

  expect(screen.getByRole('button', {name: 'Revoke CRM'})).toBeOnTheScreen();
  expect(screen.queryByText(SECRET)).not.toBeOnTheScreen();
});

test('creates no token without a name', async () => {
  const {http} = await renderTokens();

  await createToken('  ');

  expect(http.requests.filter(({method}) => method === 'POST')).toEqual([]);
});

test('lists a token whose secret was lost on the way', async () => {
  await renderTokens([], {isResponseLost: true});

  await createToken('CRM');

  expect(await screen.findByText(/may have been created/)).toBeOnTheScreen();
  expect(screen.getByText('CRM', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('says that the team has too many tokens', async () => {
  const {http} = await renderTokens();
  http.respondTo('POST', '/api-tokens', buildErrorResponse(409, 'LIMIT_EXCEEDED'));

  await createToken('CRM');

  expect(screen.getByText(/The limit is reached/)).toBeOnTheScreen();
});

test('revokes the chosen token', async () => {
  await renderTokens(['CRM', 'Warehouse']);

  await pressControl('Revoke CRM');
  await pressControl('Revoke');

  const rowOptions = {includeHiddenElements: true};
  expect(screen.queryByText('CRM', rowOptions)).not.toBeOnTheScreen();
  expect(screen.getByText('Warehouse', rowOptions)).toBeOnTheScreen();
});
