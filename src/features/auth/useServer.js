import {createPublicApiClient} from '../../api/createApiClient';
import {getApiUrl} from '../../api/serverAddress';
import {useAuth, useServerChoice} from '../../contexts';

/** Returns what a sign-in at the chosen server needs. A response is stored for the server that sent it. */
export function useServer() {
  const {origin, chooseOrigin} = useServerChoice();
  const {signIn, listExpiredTokens} = useAuth();
  return {
    publicApi: createPublicApiClient(getApiUrl(origin)),
    listExpiredTokens: () => listExpiredTokens(origin),

    async signIn(tokens) {
      await signIn(tokens, origin);
      // An invitation can change the choice during the request. When this session expires, the
      // password must not go to the invitation's server.
      chooseOrigin(origin);
    },
  };
}
