import {createPublicApiClient} from '../../../api/createApiClient';
import {mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';

export const TOKENS = {accessToken: 'access', refreshToken: 'refresh', memberId: 'member'};

/** Renders a screen of the signed-out stack. The result includes the `signIn` mock. */
export async function renderSignedOut(Component, {auth, ...options} = {}) {
  const http = mockHttp();
  const signIn = jest.fn();
  const publicApi = createPublicApiClient('https://fairjot.example/api/v1');
  const result = await renderScreen(Component, {
    ...options,
    http,
    auth: {status: 'signedOut', publicApi, signIn, ...auth},
  });
  return {...result, signIn};
}
