function getSecretName(memberId) {
  return `tokens.${memberId}`;
}

export function storeTokens(keychain, memberId, {accessToken, refreshToken}) {
  return keychain.setSecret(getSecretName(memberId), JSON.stringify({accessToken, refreshToken}));
}

/** Returns the member's tokens from the keychain behind a synchronous getter, or null. */
export async function openTokenStore(keychain, memberId) {
  const secret = await keychain.getSecret(getSecretName(memberId));
  if (!secret) {
    return null;
  }
  let tokens = JSON.parse(secret);
  return {
    getTokens: () => tokens,
    async saveTokens({accessToken, refreshToken}) {
      // A token is used only once it is stored: its first use invalidates the previous one.
      await storeTokens(keychain, memberId, {accessToken, refreshToken});
      tokens = {accessToken, refreshToken};
    },
    deleteTokens: () => keychain.deleteSecret(getSecretName(memberId)),
  };
}
