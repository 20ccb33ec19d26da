import {sanitizeFileName} from '@fairjot/domain';
import {describeDocument} from '../mail/templateData.js';
import {TEXTS} from '../mail/texts.js';
import {Material} from '../models/index.js';
import {isOptedOut, recordOptOut} from '../services/mail/optOuts.js';
import {readMediaForResponse} from '../services/media/mediaDownloads.js';
import {findTeamMedia} from '../services/media/mediaReader.js';
import {sendBrandedPage} from './sendBrandedPage.js';

function sendExpiredPage(res, mailLink) {
  const content = TEXTS[mailLink.language].pages.expired(mailLink.team.name);
  return sendBrandedPage(res.status(410), mailLink, {icon: 'clock', ...content});
}

function sendUnavailablePage(res, mailLink) {
  const content = TEXTS[mailLink.language].pages.unavailable(mailLink.team.name);
  return sendBrandedPage(res.status(404), mailLink, {icon: 'document', ...content});
}

function sendOptOutDonePage(res, mailLink) {
  const content = TEXTS[mailLink.language].pages.optOutDone(mailLink.team.name);
  return sendBrandedPage(res, mailLink, {icon: 'check', ...content});
}

/** The file of a removed material stays available, without its title, until the link expires. */
async function getDocumentTitle({team, claims, language}) {
  const material = await Material.findOne({where: {teamId: team.id, mediaId: claims.mediaId}});
  return material?.title ?? TEXTS[language].untitledDocument;
}

export async function showDocument({mailLink, params}, res) {
  const {team, claims, language} = mailLink;
  const media = claims && (await findTeamMedia(team.id, claims.mediaId));
  if (!media) {
    await sendExpiredPage(res, mailLink);
    return;
  }
  await sendBrandedPage(res, mailLink, {
    icon: 'document',
    title: await getDocumentTitle(mailLink),
    message: describeDocument(media.sizeBytes, language),
    link: {
      label: TEXTS[language].downloadDocument,
      url: `/api/v1/mail/documents/${params.token}/file`,
    },
  });
}

export async function downloadDocument({mailLink}, res) {
  const {team, claims} = mailLink;
  if (!claims || !(await findTeamMedia(team.id, claims.mediaId))) {
    await sendExpiredPage(res, mailLink);
    return;
  }
  const media = await readMediaForResponse(res, team.id, claims.mediaId);
  if (!media) {
    await sendUnavailablePage(res, mailLink);
    return;
  }
  const baseName = sanitizeFileName(await getDocumentTitle(mailLink)).replace(/\.pdf$/i, '');
  res.attachment(`${baseName}.pdf`).send(media.content);
}

/** Mail scanners open every link, so a GET only asks. */
export async function showOptOut({mailLink}, res) {
  const {team, claims, language} = mailLink;
  if (await isOptedOut(team.id, claims.addressHash)) {
    await sendOptOutDonePage(res, mailLink);
    return;
  }
  const {pages, optOut: submitLabel} = TEXTS[language];
  await sendBrandedPage(res, mailLink, {
    icon: 'mail',
    submitLabel,
    ...pages.optOutConfirmation(team.name),
  });
}

export async function confirmOptOut({mailLink}, res) {
  await recordOptOut(mailLink.team.id, mailLink.claims.addressHash);
  await sendOptOutDonePage(res, mailLink);
}
