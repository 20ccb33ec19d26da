import {createPublicApiClient} from '../../api/createApiClient';
import {getApiUrl} from '../../api/serverAddress';
import {useAuth, useServerChoice} from '../../contexts';

/** Returns what a sign-in at the chosen server needs. A response is stored for the server that sent it. */
export function useServer() {
  const {origin} = useServerChoice();
  const {signIn, listExpiredTokens} = useAuth();
  return {
    publicApi: createPublicApiClient(getApiUrl(origin)),
    signIn: tokens => signIn(tokens, origin),
    listExpiredTokens: () => listExpiredTokens(origin),
  };
}
