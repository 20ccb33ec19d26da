import {OPT_IN_TEXTS} from '../mail/optInTexts.js';
import {renderPage} from '../mail/renderPage.js';
import {loadOptIn, recordOptIn} from '../services/mail/doubleOptIn.js';
import {loadBrand} from '../services/mail/loadBrand.js';

const ICONS_BY_STATUS = {unconfirmed: 'mail', confirmed: 'check', void: 'clock'};

/** Mail scanners open every link, so a GET only asks. */
export async function showOptIn({mailLink: {team, claims, language}}, res) {
  const {status, purposeTexts} = await loadOptIn(team.id, claims);
  const {pages, confirm} = OPT_IN_TEXTS[language];
  const page = renderPage({
    brand: await loadBrand(team),
    language,
    icon: ICONS_BY_STATUS[status],
    ...pages[status](team.name),
    quotes: purposeTexts,
    submitLabel: status === 'unconfirmed' && confirm,
  });
  res.status(status === 'void' ? 410 : 200).send(page);
}

export async function confirmOptIn(req, res) {
  const {team, claims} = req.mailLink;
  if (claims) {
    await recordOptIn(team.id, claims);
  }
  await showOptIn(req, res);
}
