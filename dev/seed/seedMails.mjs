import {randomUUID} from 'node:crypto';
import {mergeTemplate} from '@fairjot/domain';
import {confirmMailLink} from '../stack/inbox.mjs';
import {findOwner} from './findOwner.mjs';
import {signConsent} from './seedConsents.mjs';

// `hasDoubleOptIn` visitors sign before their mail. `link` is the one that the visitor confirms.
const MAILS = [
  {leadIndex: 0},
  {leadIndex: 2, hasDoubleOptIn: true, link: 'opt-in'},
  {leadIndex: 3},
  {leadIndex: 4, hasDoubleOptIn: true},
  {leadIndex: 6},
  {leadIndex: 9},
  {leadIndex: 12},
  {leadIndex: 15, link: 'opt-out'},
];

function createMail({templates, members}, lead, eventName) {
  const template = templates.find(({language}) => language === lead.language);
  return {
    ...mergeTemplate(template, {contact: lead, sender: findOwner(members, lead), eventName}),
    mailId: randomUUID(),
    templateId: template.id,
    templateName: template.name,
    materialIds: template.materialIds,
    toEmail: lead.email,
    language: template.language,
  };
}

/** Turns double opt-in on and mails some visitors, of whom one confirms and one unsubscribes. */
export async function seedMails({id: teamId, admin, members, leads, event}, inboxUrl) {
  const snapshot = await admin.api.patch('/team', {isDoubleOptIn: true});
  for (const {leadIndex, hasDoubleOptIn, link} of MAILS) {
    const lead = leads[leadIndex];
    const {api} = findOwner(members, lead);
    if (hasDoubleOptIn) {
      await signConsent(api, lead, ['email', 'phone']);
    }
    await api.applyOperation(lead, 'mail.send', createMail(snapshot, lead, event.name));
    if (link) {
      await confirmMailLink(inboxUrl, {teamId, address: lead.email, purpose: link});
    }
  }
}
