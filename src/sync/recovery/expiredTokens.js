// A member whom a restored backup lacks has to join again. The last access token of their expired
// session then proves their member id, under which this device keeps their data.
const SECRET_NAME = 'expiredTokens';
const MAX_TOKEN_COUNT = 10;

async function readRecords(keychain) {
  return JSON.parse((await keychain.getSecret(SECRET_NAME)) || '[]');
}

export async function listExpiredTokens(keychain) {
  return (await readRecords(keychain)).map(record => record.accessToken);
}

export async function storeExpiredToken(keychain, memberId, accessToken) {
  const otherRecords = (await readRecords(keychain)).filter(record => record.memberId !== memberId);
  const records = [{memberId, accessToken}, ...otherRecords].slice(0, MAX_TOKEN_COUNT);
  await keychain.setSecret(SECRET_NAME, JSON.stringify(records));
}

export async function deleteExpiredToken(keychain, memberId) {
  const records = await readRecords(keychain);
  const otherRecords = records.filter(record => record.memberId !== memberId);
  if (otherRecords.length < records.length) {
    await keychain.setSecret(SECRET_NAME, JSON.stringify(otherRecords));
  }
}
