import {renderPage} from '../mail/renderPage.js';
import {loadBrand} from '../services/mail/loadBrand.js';

/** Answers a mail link in its team's brand and its language. `page` goes to `renderPage`. */
export async function sendBrandedPage(res, {team, language}, page) {
  res.send(renderPage({brand: await loadBrand(team), language, ...page}));
}
