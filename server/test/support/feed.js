import {requestAs} from './api.js';

/** Returns `{token, secret}`. */
export async function createToken(admin, name = 'CRM') {
  return (await requestAs(admin).post('/api-tokens').send({name}).expect(201)).body;
}

/** An integration sends no formatVersion. */
export function requestFeed(secret, cursor) {
  return requestAs({accessToken: secret}, {cursor}).get('/feed');
}

/** Returns `pollFeed()`, which resolves to the items of all pages since its previous call. */
export function createPoller(secret) {
  let cursor;
  return async function pollFeed() {
    const items = [];
    let page;
    do {
      page = (await requestFeed(secret, cursor).expect(200)).body;
      items.push(...page.items);
      cursor = page.cursor;
    } while (page.hasMore);
    return items;
  };
}
