import {createPublicApiClient} from '../../api/createApiClient';
import {getApiUrl} from '../../api/serverAddress';
import {useAuth} from '../../contexts';

/** Returns what a sign-in at `origin` needs, so that a response is stored for the server that sent it. */
export function useServer(origin) {
  const {signIn, listExpiredTokens} = useAuth();
  return {
    origin,
    publicApi: createPublicApiClient(getApiUrl(origin)),
    signIn: tokens => signIn(tokens, origin),
    listExpiredTokens: () => listExpiredTokens(origin),
  };
}
