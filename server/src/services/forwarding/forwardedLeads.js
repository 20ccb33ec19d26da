import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {getDisplayName, sanitizeFileName} from '@fairjot/domain';
import pLimit from 'p-limit';
import {isSocialProfile} from '../../recognition/fields/hosts.js';
import {createReport} from '../exports/loadReport.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {findSurvivor} from '../leads/findSurvivor.js';
import {propagateWithdrawals} from '../leads/propagateWithdrawals.js';
import {readMedia} from '../media/mediaReader.js';
import {readTeamSnapshot} from '../teamSnapshot.js';
import {isForwardPermitted} from './recipients.js';

// The API process writes these PDFs, so one at a time bounds their memory.
const limitPdfWriting = pLimit(1);

/** Returns the report from which the mail, the vCard and the PDF of a forward are written. */
export async function loadForwardReport(teamId, lead, language) {
  const event = await getTeamEvent(teamId, lead.eventId);
  const {snapshot} = await readTeamSnapshot({teamId}, [event.id]);
  // A badge's link with a printed email address beside it can be read as a `profileUrl`.
  const profileUrl = isSocialProfile(lead.profileUrl) ? lead.profileUrl : '';
  const sharedLead = {...lead, badgeCode: '', profileUrl, earlierValues: []};
  return createReport({language, filter: 'all', minScore: null}, snapshot, event, [sharedLead]);
}

/** Resolves to the link's lead, or to null once the link, the lead or the recipient has ended. */
export async function findLinkLead({team, claims}) {
  await propagateWithdrawals(team.id);
  const lead = claims && (await findSurvivor(team.id, claims.leadId));
  if (!lead || lead.erased || lead.deleted) {
    return null;
  }
  const forward = lead.forwards.find(({id}) => id === claims.mailId);
  return forward && (await isForwardPermitted(team.id, forward)) ? lead : null;
}

export function createFileName(lead, extension) {
  return `${sanitizeFileName(getDisplayName(lead)) || 'Lead'}.${extension}`;
}

async function* yieldToEventLoop(chunks) {
  for await (const chunk of chunks) {
    yield chunk;
    await setImmediate();
  }
}

export function createForwardPdf(teamId, lead, language) {
  return limitPdfWriting(async () => {
    // An API process that serves no such PDF does not load PDFKit.
    const {writeForwardedLead} = await import('../../exports/pdf/writeForwardedLead.js');
    const chunks = writeForwardedLead(await loadForwardReport(teamId, lead, language), {
      readMedia: mediaId => readMedia(teamId, mediaId),
    });
    return buffer(yieldToEventLoop(chunks));
  });
}
