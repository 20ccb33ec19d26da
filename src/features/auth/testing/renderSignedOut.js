import {renderScreen} from '../../../app/testing/renderScreen';

export const TOKENS = {accessToken: 'access', refreshToken: 'refresh', memberId: 'member'};
/** The built-in server of the fake platform. */
export const SERVER_ORIGIN = 'http://127.0.0.1:4000';

/** Renders a screen of the signed-out stack. The result includes the `signIn` mock. */
export async function renderSignedOut(Component, {auth, ...options} = {}) {
  const signIn = jest.fn();
  const result = await renderScreen(Component, {
    ...options,
    auth: {status: 'signedOut', signIn, listExpiredTokens: async () => [], ...auth},
  });
  return {...result, signIn};
}
