import {OPT_IN_TEXTS} from '../mail/optInTexts.js';
import {loadOptIn, recordOptIn} from '../services/mail/doubleOptIn.js';
import {sendBrandedPage} from './sendBrandedPage.js';

const ICONS_BY_STATUS = {unconfirmed: 'mail', confirmed: 'check', void: 'clock'};

/** Mail scanners open every link, so a GET only asks. */
export async function showOptIn({mailLink}, res) {
  const {team, claims, language} = mailLink;
  const {status, purposeTexts} = await loadOptIn(team.id, claims);
  const {pages, confirm} = OPT_IN_TEXTS[language];
  await sendBrandedPage(res.status(status === 'void' ? 410 : 200), mailLink, {
    icon: ICONS_BY_STATUS[status],
    ...pages[status](team.name),
    quotes: purposeTexts,
    submitLabel: status === 'unconfirmed' && confirm,
  });
}

export async function confirmOptIn(req, res) {
  const {team, claims} = req.mailLink;
  if (claims) {
    await recordOptIn(team.id, claims);
  }
  await showOptIn(req, res);
}
